import type * as en from '../en/programs';

export const programs: typeof en.programs = {
  title: 'Programas',
  detailTitle: 'Programa',
  emptyTitle: 'Aún no hay programas',
  emptyMessage: 'Crea el tuyo, parte de una plantilla o pídele un borrador a la IA.',
  create: 'Crear programa',
  start: 'Empezar',
  rename: 'Cambiar nombre',
  notes: 'Notas',
  estimate: 'Estimado',
  untitled: 'Programa sin nombre',
  resumeDraft: 'Retomar borrador',
  discardDraft: 'Descartar borrador',
  deleteMessage: 'No se puede deshacer. Sus entrenamientos seguirán en tu historial.',
  circuitCount_one: '{{count}} circuito',
  circuitCount_other: '{{count}} circuitos',
  lastDone: 'Última vez: {{day}}',
  neverDone: 'Sin estrenar',
  muscleShares: 'Trabajo por grupo muscular',
  search: 'Buscar programas',
  noMatch: 'Ningún programa tiene ese nombre. Prueba con menos letras.',
  sortBy: 'Ordenar por',
  sortOrders: {
    updated: 'Recientes',
    lastDone: 'Última vez',
    name: 'A–Z',
    duration: 'Más cortos',
  },
  origins: {
    manual: 'Creado por ti',
    ai: 'Creado con IA',
    imported: 'Importado',
  },
};

export const circuit: typeof en.circuit = {
  defaultName: 'Circuito {{number}}',
  names: {
    warmUp: 'Calentamiento',
    main: 'Principal',
    coolDown: 'Vuelta a la calma',
  },
  roundCount_one: '{{count}} ronda',
  roundCount_other: '{{count}} rondas',
  exerciseCount_one: '{{count}} ejercicio',
  exerciseCount_other: '{{count}} ejercicios',
  itemRest: 'descanso {{seconds}} s',
  noRest: 'sin descanso',
  roundRest: '{{count}} s de descanso entre rondas',
  roundRest_zero: 'Sin descanso entre rondas',
  circuitRest: '{{count}} s de descanso antes del siguiente circuito',
  circuitRest_zero: 'Sin descanso antes del siguiente circuito',
};

export const timeline: typeof en.timeline = {
  summary: 'Línea de tiempo. Trabajo {{work}}, descanso {{rest}}, duración total {{playTime}}.',
  work: 'Trabajo {{work}}',
  rest: 'Descanso {{rest}}',
  total: 'Total',
  unknown: '–',
};

export const transfer: typeof en.transfer = {
  share: 'Compartir',
  copyText: 'Copiar como texto',
  copiedTitle: 'Programa copiado',
  copiedMessage: 'Envía el texto como prefieras. Quien lo reciba puede pegarlo en Importar.',
  shareFailedTitle: 'No se pudo compartir',
  shareFailedMessage: 'Comprueba que el teléfono tenga espacio libre e inténtalo de nuevo.',
  import: 'Importar',
  importTitle: 'Importar programa',
  importIntro: 'Añade un programa compartido desde Roundwork, como archivo o como texto.',
  chooseFile: 'Elegir archivo',
  pasteClipboard: 'Pegar del portapapeles',
  programText: 'Texto del programa',
  programTextPlaceholder: 'O pégalo aquí',
  imported: 'Programa importado',
  exerciseAdded: '«{{name}}» se añadió a tus ejercicios.',
  exerciseRenamed: '«{{from}}» ya existía, así que el nuevo se llama «{{to}}».',
};
