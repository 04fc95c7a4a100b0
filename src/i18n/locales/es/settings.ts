import type { Section } from '../../section';

export const settings: Section<'es', 'settings'> = {
  title: 'Ajustes',
  account: {
    title: 'Cuenta',
    syncNow: 'Sincronizar',
    reconnect: 'Reconectar',
    service: 'Google Calendar',
    notConnected: 'Sin conectar',
    connect: 'Conectar',
  },
  sync: {
    syncing: 'Sincronizando…',
    synced: 'Sincronizado {{when}}',
    never: 'Aún sin sincronizar',
    offline:
      'No tienes conexión. Las alarmas siguen sonando y la sincronización se reanudará sola.',
    skipped_one:
      'No se pudo leer {{count}} evento y puede que no suene. Revísalo en Google Calendar.',
    skipped_other:
      'No se pudieron leer {{count}} eventos y puede que no suenen. Revísalos en Google Calendar.',
  },
  disconnect: {
    label: 'Desconectar',
    title: '¿Desconectar Google Calendar?',
    message:
      'Sus reuniones y alarmas se quitarán de este teléfono. Las que añadiste tú se conservan.',
    confirm: 'Desconectar',
    done: 'Calendario desconectado',
  },
  calendars: {
    title: 'Calendarios',
    enabledCount: '{{enabledCount}} de {{totalCount}}',
    intro:
      'Suenan las reuniones de los calendarios que actives. Si una está en varios, suena una sola vez.',
    owned: 'Mis calendarios',
    shared: 'Otros calendarios',
    loading: 'Buscando más calendarios…',
    loadFailed: 'No se pudo actualizar la lista.',
    noneEnabled: 'No hay ningún calendario activo: solo sonarán las reuniones que añadas tú.',
    signedOutTitle: 'Ningún calendario conectado',
    signedOutMessage: 'Conecta Google Calendar para elegir qué calendarios suenan.',
    connect: 'Conectar calendario',
  },
  sound: {
    title: 'Sonido',
  },
  offset: {
    label: 'Sonar',
    title: 'Cuándo sonar',
    explanation: 'Se aplica a las reuniones sin antelación propia.',
  },
  tone: {
    label: 'Tono',
    preview: 'Escuchar',
    previewTone: 'Escuchar {{tone}}',
    stop: 'Parar',
    stopTone: 'Parar {{tone}}',
    previewFailed: 'No se pudo reproducir el tono. Inténtalo de nuevo.',
    volumeNote:
      'Aquí suenan con el volumen multimedia. Usa la alarma de prueba para oír el volumen real.',
    t1: {
      name: 'Marimba',
      description: 'Cálido y alegre',
    },
    t2: {
      name: 'Campanas',
      description: 'Lento y claro',
    },
    t3: {
      name: 'Pulso',
      description: 'Pitidos urgentes',
    },
    t4: {
      name: 'Amanecer',
      description: 'Arpa ascendente',
    },
    t5: {
      name: 'Faro',
      description: 'Llamada con eco',
    },
  },
  vibration: {
    label: 'Vibración',
    off: 'Desactivada',
    low: 'Suave',
    med: 'Media',
    high: 'Fuerte',
  },
  repeat: {
    label: 'Repetir hasta detenerla',
    explanation: 'Si no, se detiene al cabo de un minuto',
  },
  ringAgain: {
    label: 'Volver a sonar al empezar',
    explanation: 'Salvo que ya te hayas unido',
  },
  dismiss: {
    title: 'Posponer y detener',
    label: 'Cómo detener una alarma',
    tap: 'Tocar',
    slide: 'Deslizar',
    sum: 'Sumar',
    systemStopNote:
      'En el iPhone, el botón Detener del sistema siempre funciona. Con «Sumar», la alarma vuelve a sonar un minuto después.',
  },
  snooze: {
    length: 'Posponer durante',
    shorter: 'Posponer menos tiempo',
    longer: 'Posponer más tiempo',
    count: 'Veces por reunión',
    fewer: 'Posponer menos veces',
    more: 'Posponer más veces',
    note: 'Nunca se pospone más allá del inicio de la reunión.',
  },
  alarms: {
    title: 'Alarmas',
    history: 'Historial',
  },
  appearance: {
    title: 'Apariencia',
  },
  theme: {
    label: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: {
    label: 'Idioma',
    system: 'Sistema',
  },
  permissions: 'Permisos',
  data: {
    title: 'Tus datos',
    privacy:
      'Tus reuniones se quedan en este teléfono. La app solo lee tu calendario y no recopila ni comparte nada.',
    removalFailed: 'No se pudieron quitar todos los datos. Inténtalo de nuevo.',
  },
  deleteAll: {
    label: 'Eliminar todos los datos',
    title: '¿Eliminar todos los datos?',
    message:
      'Se borrarán todas las reuniones, alarmas y ajustes de la app y se cerrará tu sesión. No se puede deshacer. Tu Google Calendar no cambia.',
    confirm: 'Eliminar',
  },
};
