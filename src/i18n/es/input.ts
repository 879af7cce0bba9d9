import type { input as en } from '../en/input';

export const input: typeof en = {
  errors: {
    empty: 'No hay nada que leer: el texto está vacío.',
    emptyClipboard: 'El portapapeles está vacío o no se permitió pegar. Pega el texto en el cuadro.',
    unreadableFile: 'No se pudo abrir el archivo. Guárdalo en este dispositivo y vuelve a elegirlo.',
    notUtf8: 'Este archivo no es texto UTF-8. Elige un archivo de programa o vuelve a guardarlo como UTF-8.',
    noJson:
      'No se encontró ningún programa ni animación. El texto debe incluir todo, desde la primera { hasta la última }.',
    cutOff:
      'El texto está cortado o le falta una llave o un corchete. Inténtalo de nuevo con el texto completo.',
    tooLarge: 'Es demasiado grande para leerlo. El límite es de {{maxMegabytes}} MB.',
    exportTooLarge:
      'Este programa y sus animaciones superan el límite de {{maxMegabytes}} MB. Divídelo para compartirlo.',
    syntax:
      'La línea {{line}} no es JSON válido. Revisa las comas, las comillas, las llaves y los corchetes.',
    abbreviated: 'La línea {{line}} tiene «…» en lugar de algunos datos. Pide la versión completa.',
    tooDeep: 'Los datos tienen más de {{max}} niveles anidados, así que no son un programa ni una animación.',
    notProgram: 'Esto no es un programa de Roundwork. Solo se puede leer el formato program-v1.',
    notClip: 'Esto no es una animación de Roundwork. Solo se puede leer el formato humanoid-v1.',
    clipAsProgram:
      'Esto es una animación, no un programa. Úsala en el estudio de animación de uno de tus ejercicios.',
    programAsClip: 'Esto es un programa, no una animación. Añádelo con Importar, en Programas.',
    newerFormat: 'Usa un formato más reciente ({{formatName}}). Actualiza Roundwork para abrirlo.',
    missingField: 'Falta «{{field}}».',
    expectedText: '«{{field}}» debe ser un texto entre comillas.',
    expectedNumber: '«{{field}}» debe ser un número, sin unidades.',
    expectedInteger: '«{{field}}» debe ser un número entero dentro de sus límites.',
    expectedBoolean: '«{{field}}» debe ser true o false, sin comillas.',
    expectedList: '«{{field}}» debe ser una lista entre [ ].',
    expectedObject: '«{{field}}» debe tener sus campos entre { }.',
    unknownOption: '«{{field}}» debe ser uno de estos valores: {{options}}.',
    tooManyExercises: 'Un programa puede incluir hasta {{max}} ejercicios personales.',
    duplicateExerciseId: 'Dos ejercicios tienen el mismo «id». Cada uno necesita el suyo.',
    noKeys: 'La animación no tiene posturas. Necesita al menos una pista con un fotograma clave.',
    unknownJoint: 'La figura no tiene ninguna articulación llamada «{{joint}}».',
    duplicateJoint: '«{{joint}}» tiene dos pistas. Cada articulación solo puede tener una.',
    tooManyTracks: 'Una animación puede tener hasta {{max}} pistas, una por articulación.',
    tooManyKeys: 'Una pista puede tener hasta {{max}} fotogramas clave.',
    invalidRotation: '«rot» debe tener tres ángulos: [x, y, z].',
    invalidKeyTime: '«t» debe estar entre 0 y {{max}} s, la duración de la animación.',
    invalidDuration: 'La animación debe durar al menos {{min}} s.',
    invalidFps: '«fps» debe estar entre {{min}} y {{max}}.',
    invalidAirborne:
      'Cada salto de «airborne» debe ser [inicio, fin] dentro de la animación, durar hasta {{max}} s y no coincidir con otro.',
  },
};
