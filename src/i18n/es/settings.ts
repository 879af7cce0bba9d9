import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'Ajustes',
  done: 'Listo',
  general: 'General',
  language: 'Idioma',
  languageName: 'Español',
  sound: 'Sonido',
  soundHint: 'Pitidos al entrenar',
  defaultRest: 'Descanso habitual',
  ai: 'IA',
  aiOptional:
    'La IA es opcional. Para usarla, elige un proveedor y añade tu clave. El texto de tus solicitudes se envía solo a ese proveedor.',
  provider: 'Proveedor',
  apiKey: 'Clave de API',
  apiKeyPlaceholder: 'Tu clave de {{provider}}',
  keySaved: 'Guardada en este dispositivo.',
  keyUnreadable: 'No se pudo leer la clave guardada. Escríbela de nuevo.',
  model: 'Modelo',
  modelHint: 'Déjalo vacío para usar {{model}}.',
  testKey: 'Probar clave',
  removeKey: 'Quitar clave',
  keyWorks: 'La clave funciona con {{model}}.',
  privacyNote:
    'Cuando tocas un botón de IA, tu solicitud y el programa o ejercicio al que se refiere van directamente a {{provider}}, que puede cobrarlo a tu cuenta. No se envía nada en ningún otro momento.',
  about: 'Acerca de',
  welcomeTitle: 'Te damos la bienvenida a Roundwork',
  disclaimer:
    'Roundwork es una herramienta de entrenamiento, no un consejo médico. Detente si algo te duele y consulta a un profesional de la salud si no sabes si puedes hacer ejercicio.',
  localData: 'Sin cuenta y sin rastreo. Tus programas, ejercicios e historial se quedan en este dispositivo.',
  version: 'Roundwork {{version}}',
};
