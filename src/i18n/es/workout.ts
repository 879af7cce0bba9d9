import type * as en from '../en/workout';

export const player: typeof en.player = {
  title: 'Entrenamiento',
  circuitPosition: 'Circuito {{number}}/{{total}}',
  roundPosition: 'Ronda {{number}}/{{total}}',
  round: 'Ronda {{number}}',
  progress: 'Progreso del entrenamiento',
  work: 'Trabajo',
  paused: 'En pausa',
  sides: {
    left: 'Lado izquierdo',
    right: 'Lado derecho',
  },
  rests: {
    ready: 'Prepárate',
    item: 'Descanso',
    round: 'Descanso entre rondas',
    circuit: 'Descanso entre circuitos',
    switchSides: 'Cambia de lado',
  },
  upNext: 'A continuación: {{details}}',
  startNow: 'Toca para empezar ya',
  extendRest: '+{{seconds}} s',
  done: 'Hecho',
  pause: 'Pausar',
  resume: 'Reanudar',
  skip: 'Saltar',
  skipRest: 'Saltar descanso',
  exit: 'Salir',
  exitTitle: '¿Salir del entrenamiento?',
  exitMessage: 'Lo que has hecho hasta ahora queda en tu historial.',
};

export const summary: typeof en.summary = {
  title: 'Entrenamiento completado',
  time: 'Tiempo total',
  completed: 'Completados',
  skipped: 'Saltados',
  finish: 'Terminar',
};

export const history: typeof en.history = {
  title: 'Historial',
  recent: 'Últimos entrenamientos',
  emptyTitle: 'Aún no hay entrenamientos',
  emptyMessage: 'Empieza un programa y aparecerá aquí.',
  noneForProgram: 'Todavía ninguno. Toca Empezar cuando quieras.',
  deletedProgram: 'Programa eliminado',
  statuses: {
    finished: 'Terminado',
    abandoned: 'Abandonado',
  },
  completedCount_one: '{{count}} completado',
  completedCount_other: '{{count}} completados',
  skippedCount_one: '{{count}} saltado',
  skippedCount_other: '{{count}} saltados',
};
