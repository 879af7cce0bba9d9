export const library = {
  title: 'Library',
  search: 'Search exercises',
  source: 'Show',
  sources: {
    all: 'All',
    builtin: 'Built-in',
    user: 'Mine',
  },
  otherExercises: 'More exercises',
  create: 'Create exercise',
  noMatch: {
    title: 'No matches',
    message: 'Try another word or filter, or create it yourself.',
  },
  noneOwned: {
    title: 'None of your own yet',
    message: 'Add a move that the library doesn’t have, and give it a 3D animation.',
  },
};

export const exercise = {
  title: 'Exercise',
  newTitle: 'New exercise',
  editTitle: 'Edit exercise',
  personal: 'Personal',
  muscleGroup: 'Muscle group',
  defaults: 'Default amount',
  description: 'Description',
  descriptionHint: 'Describe the start position and the movement. AI animates it from this.',
  cues: 'Cues',
  cuesHint: 'One per line',
  deleteMessage: 'Its animations are deleted too. This can’t be undone.',
  inUseTitle: 'This exercise is in use',
  inUseMessage_one: 'To delete “{{name}}”, first remove it from this program:',
  inUseMessage_other: 'To delete “{{name}}”, first remove it from these programs:',
};

export const muscleGroups = {
  all: 'Any muscle',
  push: 'Push',
  pull: 'Pull',
  legs: 'Legs',
  core: 'Core',
  full: 'Full body',
};

export const levels = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const figure = {
  label: '3D figure showing {{name}}',
  rotateHint: 'Drag to rotate',
  play: 'Play animation',
  pause: 'Pause animation',
  noAnimation: 'No animation',
  unavailable: '3D isn’t available right now',
};

export const studio = {
  title: 'Animation studio',
  noDescription:
    'This exercise has no description, so AI only has its name to go on. Add one for a better result.',
  feedback: 'Feedback',
  feedbackPlaceholder: 'Slower descent, arms overhead…',
  keep: 'Keep',
  versions: 'Versions (up to 5)',
  version: 'Version {{number}}',
  draft: 'Draft, not kept yet',
  inUse: 'in use',
  playing: 'Playing',
  showDraft: 'Show',
  restore: 'Restore',
  duration: '{{seconds, number}} s',
  origins: {
    builtin: 'Built-in',
    ai: 'AI',
    pasted: 'Pasted',
  },
  durationClamped: 'The animation was longer than 10 s, so it was cut there.',
  rotationClamped: 'Some angles went past ±180°, so they were limited.',
};
