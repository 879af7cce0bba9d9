import type * as en from '../en/validation';

export const validation: typeof en.validation = {
  nameRequired: 'Escribe un nombre',
  nameLength: 'El nombre admite hasta {{max}} caracteres',
  notesLength: 'Las notas admiten hasta {{max, number}} caracteres',
  noteLength: 'La nota admite hasta {{max}} caracteres',
  descriptionLength: 'La descripción admite hasta {{max, number}} caracteres',
  textLength: 'Este texto admite hasta {{max, number}} caracteres',
  feedbackRequired: 'Escribe qué quieres cambiar',
  cueCount: 'Un ejercicio admite hasta {{max}} indicaciones',
  cueLength: 'Cada indicación admite hasta {{max}} caracteres',
  circuitRequired: 'Añade al menos un circuito',
  circuitCount: 'Un programa admite hasta {{max}} circuitos',
  itemRequired: 'Añade al menos un ejercicio',
  itemCount: 'Un programa admite hasta {{max, number}} ejercicios en total',
  rounds: 'Las rondas deben ser de {{min}} a {{max}}',
  rest: 'El descanso debe ser de {{min}} a {{max}} s',
  minutes: 'Los minutos deben ser de {{min}} a {{max}}',
  timed: 'El tiempo debe ser de {{min}} a {{max}} s',
  reps: 'Las repeticiones deben ser de {{min}} a {{max}}',
  timedLadder: 'La ronda {{round}} duraría {{value}} s. El tiempo debe ser de {{min}} a {{max}} s',
  repsLadder: 'La ronda {{round}} tendría {{value}} repeticiones. Deben ser de {{min}} a {{max}}',
};

export const location: typeof en.location = {
  circuits: 'circuito {{number}}',
  items: 'ejercicio {{number}}',
  exercises: 'ejercicio personal {{number}}',
  tracks: 'pista {{number}}',
  keys: 'fotograma clave {{number}}',
};
