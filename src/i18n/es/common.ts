import type * as en from '../en/common';

export const common: typeof en.common = {
  ok: 'Aceptar',
  cancel: 'Cancelar',
  close: 'Cerrar',
  back: 'Atrás',
  save: 'Guardar',
  edit: 'Editar',
  delete: 'Eliminar',
  duplicate: 'Duplicar',
  discard: 'Descartar',
  retry: 'Reintentar',
  name: 'Nombre',
  showAll: 'Ver todo ({{total, number}})',
  loading: 'Cargando',
  clearSearch: 'Borrar búsqueda',
  increase: 'Aumentar: {{label}}',
  decrease: 'Reducir: {{label}}',
  optionsFor: 'Opciones de {{name}}',
  deleteTitle: '¿Eliminar «{{name}}»?',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Se perderá lo que no hayas guardado.',
  keepEditing: 'Seguir editando',
  saveFailed: 'No se pudo guardar, así que no cambió nada. Comprueba que el teléfono tenga espacio libre.',
};

export const faults: typeof en.faults = {
  load: {
    title: 'No se pudo cargar',
    message: 'No cambió nada. Inténtalo de nuevo.',
  },
  crash: {
    title: 'Esta pantalla tuvo un problema',
    message: 'Tus programas y borradores están a salvo. Inténtalo de nuevo o vuelve atrás.',
  },
  notFound: {
    title: 'Aquí no hay nada',
    message: 'Puede que se haya eliminado.',
  },
  databaseUnreadable: {
    title: 'No se pudieron abrir tus datos',
    message:
      'Puede que el archivo de datos esté dañado o que no quede espacio. No se borró nada. Libera espacio o reinicia el teléfono e inténtalo de nuevo.',
  },
  databaseNewer: {
    title: 'Actualiza Roundwork',
    message:
      'Tus datos se guardaron con una versión más reciente. Siguen intactos y se abrirán cuando actualices.',
  },
  databaseInUse: {
    title: 'Roundwork ya está abierto',
    message: 'Ciérralo en la otra pestaña o ventana e inténtalo de nuevo.',
  },
};

export const units: typeof en.units = {
  minutes: '{{count}} min',
  underOneMinute: '<1 min',
  timed: '{{count}} s',
  reps_one: '{{count}} rep',
  reps_other: '{{count}} reps',
  timedLadder: '{{sequence}} s',
  repsLadder: '{{sequence}} reps',
  eachSide: '{{amount}} por lado',
  percent: '{{percent}} %',
};

export const dates: typeof en.dates = {
  today: 'hoy',
  yesterday: 'ayer',
  day: '{{date, datetime(day: numeric; month: short)}}',
  dayWithYear: '{{date, datetime(day: numeric; month: short; year: numeric)}}',
  dayAndTime: '{{dayName}}, {{date, datetime(hour: numeric; minute: numeric)}}',
};
