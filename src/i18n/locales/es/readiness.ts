import type { Section } from '../../section';

export const readiness: Section<'es', 'readiness'> = {
  title: 'Listo para sonar',
  summary: {
    allGranted: 'Permisos concedidos',
    ready: 'Todo listo',
    readyExplanation: 'Nada de esto bloquea tus alarmas.',
    warning: 'Casi listo',
    danger: 'Las alarmas podrían no sonar',
    problemCount_one: '{{count}} cosa que revisar',
    problemCount_other: '{{count}} cosas que revisar',
  },
  groups: {
    permissions: 'Permisos',
    phone: 'Teléfono',
    schedule: 'Alarmas y calendario',
  },
  permissionStates: {
    granted: 'Concedido',
    denied: 'Denegado',
    notAsked: 'Pendiente',
  },
  permissions: {
    notifications: {
      title: 'Notificaciones',
      explanation: 'Muestra las alarmas y avisa si pierdes una.',
    },
    alarmKit: {
      title: 'Alarmas',
      explanation: 'Suena en modo Silencio y en modos de concentración.',
    },
    exactAlarms: {
      title: 'Alarmas exactas',
      explanation: 'Suena a la hora justa, sin retraso.',
    },
    fullScreen: {
      title: 'Pantalla completa',
      explanation: 'Enciende la pantalla, incluso bloqueada.',
    },
    doNotDisturb: {
      title: 'No molestar',
      explanation: 'Sin este acceso, una alarma podría no oírse.',
    },
  },
  conditions: {
    alarmVolume: {
      title: 'Volumen de alarma',
      ok: 'Audible',
      blocking: 'Muy bajo',
    },
    doNotDisturbMode: {
      title: 'Modo actual',
      ok: 'Permite alarmas',
      blocking: 'Bloquea alarmas',
    },
    battery: {
      title: 'Uso de batería',
      ok: 'Permitido',
      blocking: 'Restringido',
    },
  },
  schedule: {
    allAlarms: 'Todas las alarmas',
    paused: 'En pausa',
    plan: 'En este teléfono',
    alarmCount_one: '{{count}} alarma',
    alarmCount_other: '{{count}} alarmas',
    noAlarms: 'Ninguna',
    lastAlarm: 'La última suena {{when}}.',
    footer:
      'Las alarmas se programan con hasta {{days}} días de antelación y suenan sin conexión. Las siguientes se añaden cuando se acerca su fecha.',
    lastSync: 'Última sincronización',
    neverSynced: 'Aún no',
  },
  problems: {
    notifications: {
      title: 'Las notificaciones están bloqueadas',
      explanation: 'Permite las notificaciones o podrías perderte una alarma.',
    },
    notices: {
      title: 'Notificaciones desactivadas',
      explanation:
        'Las alarmas suenan, pero no sabrás si pierdes una o si falla la sincronización.',
    },
    alarmKit: {
      title: 'El modo Silencio puede silenciar las alarmas',
      explanation: 'Hasta que permitas las alarmas, llegarán como notificaciones normales.',
    },
    exactAlarms: {
      title: 'Las alarmas pueden retrasarse',
      explanation: 'Permite «Alarmas y recordatorios» para que suenen a su hora.',
    },
    fullScreen: {
      title: 'Las alarmas no se abren a pantalla completa',
      explanation: 'Solo recibes una notificación, fácil de pasar por alto.',
    },
    doNotDisturb: {
      title: 'Sin acceso a No molestar',
      explanation: 'Una alarma podría no oírse con No molestar activado.',
    },
    alarmVolume: {
      title: 'El volumen de alarma está al mínimo',
      explanation: 'Súbelo. Es independiente del volumen de llamada y multimedia.',
    },
    doNotDisturbMode: {
      title: 'No molestar bloquea las alarmas',
      explanation: 'Permite las alarmas en el modo actual o desactívalo.',
    },
    battery: {
      title: 'El límite de batería puede parar las alarmas',
      explanation: 'En Batería, permite que la app funcione en segundo plano.',
    },
    scheduling: {
      title: 'Algunas alarmas no se programaron',
      explanation: 'Tu teléfono las rechazó. Si sigue pasando, reinícialo.',
    },
    notificationFallback: {
      title: 'Las alarmas no suenan en modo Silencio',
      explanation:
        'Antes de iOS 26.1, las alarmas llegan como notificaciones. Actualiza iOS, o desactiva el modo Silencio y permite las notificaciones importantes.',
    },
    reconnect: {
      title: 'Vuelve a conectar el calendario',
      explanation:
        'Google cerró tu sesión. Tus alarmas siguen sonando, pero no llegarán reuniones nuevas ni cambios.',
    },
    staleSync: {
      title: 'El calendario puede estar desactualizado',
      explanation:
        'Puede que las reuniones nuevas o reprogramadas no suenen hasta que se sincronice.',
    },
    shortHorizon: {
      title: 'Demasiadas alarmas a la vez',
      explanation: 'Cubren menos de un día. Abre la app a menudo o haz que suenen menos reuniones.',
    },
    allAlarmsOff: {
      title: 'Alarmas desactivadas',
      explanation: 'Ninguna reunión sonará hasta que las actives.',
    },
    paused: {
      title: 'Alarmas en pausa',
    },
  },
  actions: {
    fix: 'Resolver',
    details: 'Detalles',
    allow: 'Permitir',
    signIn: 'Iniciar sesión',
    syncNow: 'Sincronizar',
    chooseMeetings: 'Elegir reuniones',
    turnOn: 'Activar',
    resume: 'Reanudar ahora',
  },
  actionLabel: '{{action}}: {{subject}}',
  accessFailed: 'No se pudo abrir. Cámbialo en los ajustes del teléfono.',
  retrySucceeded: 'Todas las alarmas están programadas',
  retryFailed: 'Siguen sin programarse. Reinicia el teléfono e inténtalo de nuevo.',
  test: {
    start: 'Probar',
    countdown_one: 'Suena en {{count}} segundo',
    countdown_other: 'Suena en {{count}} segundos',
    waiting: 'Esperando la alarma…',
    lockHint: 'Bloquea el teléfono para una prueba real.',
    cancel: 'Cancelar la alarma de prueba',
    failed: 'Tu teléfono rechazó la alarma de prueba.',
  },
};
