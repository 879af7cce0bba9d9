export const player = {
  title: 'Workout',
  circuitPosition: 'Circuit {{number}}/{{total}}',
  roundPosition: 'Round {{number}}/{{total}}',
  round: 'Round {{number}}',
  progress: 'Workout progress',
  work: 'Work',
  paused: 'Paused',
  sides: {
    left: 'Left side',
    right: 'Right side',
  },
  rests: {
    ready: 'Get ready',
    item: 'Rest',
    round: 'Rest between rounds',
    circuit: 'Rest before next circuit',
    switchSides: 'Switch sides',
  },
  upNext: 'Up next: {{details}}',
  startNow: 'Tap to start now',
  extendRest: '+{{seconds}} s',
  done: 'Done',
  pause: 'Pause',
  resume: 'Resume',
  skip: 'Skip',
  skipRest: 'Skip rest',
  exit: 'Exit',
  exitTitle: 'Exit workout?',
  exitMessage: 'What you have done so far stays in your history.',
};

export const summary = {
  title: 'Workout complete',
  time: 'Total time',
  completed: 'Completed',
  skipped: 'Skipped',
  finish: 'Finish',
};

export const history = {
  title: 'History',
  recent: 'Recent workouts',
  emptyTitle: 'No workouts yet',
  emptyMessage: 'Start a program and it will show up here.',
  noneForProgram: 'None yet. Tap Start when you’re ready.',
  deletedProgram: 'Deleted program',
  statuses: {
    finished: 'Finished',
    abandoned: 'Abandoned',
  },
  completedCount_one: '{{count}} completed',
  completedCount_other: '{{count}} completed',
  skippedCount_one: '{{count}} skipped',
  skippedCount_other: '{{count}} skipped',
};
