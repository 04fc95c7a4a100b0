import type { Section } from '../../section';

export const home: Section<'es', 'home'> = {
  title: 'Reuniones',
  settings: 'Ajustes',
  addMeeting: 'Añadir reunión',
  connectCalendar: 'Conectar calendario',
  allAlarms: 'Todas las alarmas',
  sync: {
    notConnected: 'Sin calendario conectado',
    syncing: 'Sincronizando…',
    never: 'Aún sin sincronizar',
    synced: 'Sincronizado {{ago}}',
    failed: 'Error al sincronizar · actualizado {{ago}}',
    offline: 'Sin conexión, última sincronización {{when}}',
    offlineNeverSynced: 'Sin conexión. Tu calendario se sincronizará cuando vuelvas a tenerla.',
  },
  card: {
    nextAlarmIn: 'Próxima alarma en',
    snoozedFor: 'Pospuesta, vuelve a sonar en',
    rings: 'Alarma: {{when}}',
    starts: 'Inicio: {{when}}',
    units: {
      days: 'd',
      hours: 'h',
      minutes: 'min',
      seconds: 's',
    },
    noAlarm: 'No hay alarmas próximas',
    noAlarmMessage: 'Ninguna de estas reuniones va a sonar.',
    allOff: 'Todas las alarmas están desactivadas',
    allOffMessage: 'No sonará nada hasta que vuelvas a activarlas.',
    turnOn: 'Activar alarmas',
  },
  search: {
    label: 'Buscar reuniones',
    clear: 'Borrar búsqueda',
  },
  filter: {
    label: 'Filtrar por alarma',
    all: 'Todas',
    alarmOn: 'Con alarma',
    alarmOff: 'Sin alarma',
  },
  row: {
    allDay: 'Todo el día',
    tooSoon: 'Sin margen',
    now: 'Ahora',
    alarmSwitch: 'Alarma de {{title}}',
    source: {
      google: 'De Google Calendar',
      manual: 'Añadida por ti',
    },
  },
  empty: {
    loading: 'Cargando tus reuniones',
    title: 'No hay reuniones próximas',
    signedOutMessage:
      'Conecta tu calendario y tus reuniones sonarán como alarmas. O añade una a mano.',
    connectedMessage:
      'Disfruta de la calma. Las nuevas reuniones de tu calendario tendrán su alarma automáticamente.',
    syncNow: 'Sincronizar ahora',
    syncFailed: 'No se pudieron cargar tus reuniones',
    offline: 'Esperando conexión',
    offlineMessage:
      'Tu calendario se cargará al conectarte. Las reuniones que añadas suenan sin conexión.',
  },
  noResult: {
    title: 'No se encontraron reuniones',
    query: 'Aquí nada coincide con «{{query}}».',
    alarmOn: 'Ninguna reunión tiene la alarma activada.',
    alarmOff: 'Todas las reuniones tienen la alarma activada.',
    showAll: 'Ver todas las reuniones',
  },
};
