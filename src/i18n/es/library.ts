import type * as en from '../en/library';

export const library: typeof en.library = {
  title: 'Biblioteca',
  search: 'Buscar ejercicios',
  source: 'Mostrar',
  sources: {
    all: 'Todos',
    builtin: 'Incluidos',
    user: 'Míos',
  },
  otherExercises: 'Más ejercicios',
  create: 'Crear ejercicio',
  noMatch: {
    title: 'Sin resultados',
    message: 'Prueba con otra palabra u otro filtro, o créalo tú.',
  },
  noneOwned: {
    title: 'Aún no tienes ejercicios propios',
    message: 'Añade un movimiento que no esté en la biblioteca y dale una animación 3D.',
  },
};

export const exercise: typeof en.exercise = {
  title: 'Ejercicio',
  newTitle: 'Nuevo ejercicio',
  editTitle: 'Editar ejercicio',
  personal: 'Personal',
  muscleGroup: 'Grupo muscular',
  defaults: 'Cantidad habitual',
  description: 'Descripción',
  descriptionHint: 'Describe la posición inicial y el movimiento. La IA lo anima a partir de esto.',
  cues: 'Indicaciones',
  cuesHint: 'Una por línea',
  deleteMessage: 'También se eliminan sus animaciones. No se puede deshacer.',
  inUseTitle: 'Este ejercicio está en uso',
  inUseMessage_one: 'Para eliminar «{{name}}», quítalo antes de este programa:',
  inUseMessage_other: 'Para eliminar «{{name}}», quítalo antes de estos programas:',
};

export const muscleGroups: typeof en.muscleGroups = {
  all: 'Todo',
  push: 'Empuje',
  pull: 'Tracción',
  legs: 'Piernas',
  core: 'Core',
  full: 'Cuerpo completo',
};

export const levels: typeof en.levels = {
  beginner: 'Principiante',
  intermediate: 'Intermedio',
  advanced: 'Avanzado',
};

export const figure: typeof en.figure = {
  label: 'Figura 3D que muestra {{name}}',
  rotateHint: 'Arrastra para girar',
  play: 'Reproducir animación',
  pause: 'Pausar animación',
  noAnimation: 'Sin animación',
  unavailable: 'El 3D no está disponible ahora',
};

export const studio: typeof en.studio = {
  title: 'Estudio de animación',
  noDescription:
    'Este ejercicio no tiene descripción, así que la IA solo cuenta con su nombre. Añade una para mejorar el resultado.',
  feedback: 'Comentarios',
  feedbackPlaceholder: 'Bajada más lenta, brazos arriba…',
  keep: 'Conservar',
  versions: 'Versiones (hasta 5)',
  version: 'Versión {{number}}',
  draft: 'Borrador sin conservar',
  inUse: 'en uso',
  playing: 'En pantalla',
  showDraft: 'Mostrar',
  restore: 'Restaurar',
  duration: '{{seconds, number}} s',
  origins: {
    builtin: 'Incluida',
    ai: 'IA',
    pasted: 'Pegada',
  },
  durationClamped: 'La animación duraba más de 10 s, así que se recortó.',
  rotationClamped: 'Algunos ángulos superaban los ±180°, así que se limitaron.',
};
