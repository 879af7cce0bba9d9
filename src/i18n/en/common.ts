export const common = {
  ok: 'OK',
  cancel: 'Cancel',
  close: 'Close',
  back: 'Back',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  duplicate: 'Duplicate',
  discard: 'Discard',
  retry: 'Retry',
  name: 'Name',
  showAll: 'Show all {{total, number}}',
  loading: 'Loading',
  clearSearch: 'Clear search',
  increase: 'Increase: {{label}}',
  decrease: 'Decrease: {{label}}',
  optionsFor: 'Options for {{name}}',
  deleteTitle: 'Delete “{{name}}”?',
  discardTitle: 'Discard changes?',
  discardMessage: 'What you haven’t saved will be lost.',
  keepEditing: 'Keep editing',
  saveFailed: 'Could not save, so nothing was changed. Check that your phone has free space.',
};

export const faults = {
  load: {
    title: 'Could not load this',
    message: 'Nothing was changed. Try again.',
  },
  crash: {
    title: 'This screen ran into a problem',
    message: 'Your programs and drafts are safe. Try again or go back.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'It may have been deleted.',
  },
  databaseUnreadable: {
    title: 'Could not open your data',
    message:
      'The data file may be damaged, or your phone may be out of space. Nothing was deleted. Free some space or restart the phone, then try again.',
  },
  databaseNewer: {
    title: 'Update Roundwork',
    message: 'Your data was saved by a newer version. It is untouched, and will open once you update.',
  },
  databaseInUse: {
    title: 'Roundwork is already open',
    message: 'Close it in the other tab or window, then try again.',
  },
};

export const units = {
  minutes: '{{count}} min',
  underOneMinute: '<1 min',
  timed: '{{count}} s',
  reps_one: '{{count}} rep',
  reps_other: '{{count}} reps',
  timedLadder: '{{sequence}} s',
  repsLadder: '{{sequence}} reps',
  eachSide: '{{amount}} each side',
  percent: '{{percent}}%',
};

export const dates = {
  today: 'today',
  yesterday: 'yesterday',
  day: '{{date, datetime(day: numeric; month: short)}}',
  dayWithYear: '{{date, datetime(day: numeric; month: short; year: numeric)}}',
  dayAndTime: '{{dayName}}, {{date, datetime(hour: numeric; minute: numeric)}}',
};
