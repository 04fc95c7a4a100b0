import type { Section } from '../../section';

export const readiness: Section<'fr', 'readiness'> = {
  title: 'Prêt à sonner',
  summary: {
    allGranted: 'Tout est autorisé',
    ready: 'Tout est prêt',
    readyExplanation: 'Rien ici ne bloque vos alarmes.',
    warning: 'Presque prêt',
    danger: 'Les alarmes risquent de ne pas sonner',
    problemCount_one: '{{count}} point à vérifier',
    problemCount_other: '{{count}} points à vérifier',
  },
  groups: {
    permissions: 'Autorisations',
    phone: 'Téléphone',
    schedule: 'Alarmes et agenda',
  },
  permissionStates: {
    granted: 'Accordée',
    denied: 'Refusée',
    notAsked: 'En attente',
  },
  permissions: {
    notifications: {
      title: 'Notifications',
      explanation: 'Affiche les alarmes et signale les alarmes manquées.',
    },
    alarmKit: {
      title: 'Alarmes',
      explanation: 'Sonne même en mode silencieux ou Concentration.',
    },
    exactAlarms: {
      title: 'Alarmes exactes',
      explanation: 'Sonne à la minute près.',
    },
    fullScreen: {
      title: 'Plein écran',
      explanation: 'Allume l’écran, même verrouillé.',
    },
    doNotDisturb: {
      title: 'Ne pas déranger',
      explanation: 'Sans cet accès, une alarme peut rester muette.',
    },
  },
  conditions: {
    alarmVolume: {
      title: 'Volume des alarmes',
      ok: 'Audible',
      blocking: 'Trop bas',
    },
    doNotDisturbMode: {
      title: 'Mode actuel',
      ok: 'Laisse sonner',
      blocking: 'Bloque le son',
    },
    battery: {
      title: 'Batterie',
      ok: 'Autorisée',
      blocking: 'Restreinte',
    },
  },
  schedule: {
    allAlarms: 'Toutes les alarmes',
    paused: 'En pause',
    plan: 'Sur ce téléphone',
    alarmCount_one: '{{count}} alarme',
    alarmCount_other: '{{count}} alarmes',
    noAlarms: 'Aucune',
    lastAlarm: 'La dernière sonne {{when}}.',
    footer:
      'Les alarmes sont programmées jusqu’à {{days}} jours à l’avance et sonnent hors ligne. Les suivantes s’ajoutent au fil des jours.',
    lastSync: 'Dernière synchro',
    neverSynced: 'Pas encore',
  },
  problems: {
    notifications: {
      title: 'Les notifications sont bloquées',
      explanation: 'Autorisez les notifications pour ne pas rater une alarme.',
    },
    notices: {
      title: 'Notifications désactivées',
      explanation:
        'Les alarmes sonnent, mais rien ne signalera une alarme manquée ou un échec de synchronisation.',
    },
    alarmKit: {
      title: 'Le mode silencieux peut couper les alarmes',
      explanation: 'Tant que les alarmes ne sont pas autorisées, ce sont de simples notifications.',
    },
    exactAlarms: {
      title: 'Les alarmes peuvent sonner en retard',
      explanation: 'Autorisez « Alarmes et rappels » pour qu’elles sonnent à l’heure.',
    },
    fullScreen: {
      title: 'Pas de plein écran pour les alarmes',
      explanation: 'Vous ne recevez qu’une notification, facile à manquer.',
    },
    doNotDisturb: {
      title: 'Pas d’accès à « Ne pas déranger »',
      explanation: 'Une alarme peut rester muette en mode « Ne pas déranger ».',
    },
    alarmVolume: {
      title: 'Le volume des alarmes est au minimum',
      explanation: 'Augmentez-le. Il est distinct de celui de la sonnerie et des médias.',
    },
    doNotDisturbMode: {
      title: '« Ne pas déranger » bloque les alarmes',
      explanation: 'Autorisez les alarmes dans le mode actuel ou désactivez-le.',
    },
    battery: {
      title: 'La limite de batterie peut bloquer les alarmes',
      explanation: 'Dans « Batterie », autorisez l’app à fonctionner en arrière-plan.',
    },
    scheduling: {
      title: 'Des alarmes n’ont pas pu être programmées',
      explanation: 'Votre téléphone les a refusées. Si cela persiste, redémarrez-le.',
    },
    notificationFallback: {
      title: 'Le mode silencieux coupe les alarmes',
      explanation:
        'Avant iOS 26.1, les alarmes sont des notifications. Mettez iOS à jour, ou désactivez le mode silencieux et autorisez les notifications urgentes.',
    },
    reconnect: {
      title: 'Reconnectez votre agenda',
      explanation:
        'Google a fermé votre session. Vos alarmes sonnent toujours, mais les réunions nouvelles ou déplacées n’arrivent plus.',
    },
    staleSync: {
      title: 'L’agenda n’est peut-être pas à jour',
      explanation:
        'Les réunions nouvelles ou déplacées risquent de ne pas sonner avant la prochaine synchronisation.',
    },
    shortHorizon: {
      title: 'Trop d’alarmes à la fois',
      explanation:
        'Elles couvrent moins d’un jour. Ouvrez souvent l’app ou faites sonner moins de réunions.',
    },
    allAlarmsOff: {
      title: 'Alarmes désactivées',
      explanation: 'Aucune réunion ne sonnera avant leur réactivation.',
    },
    paused: {
      title: 'Alarmes en pause',
    },
  },
  actions: {
    fix: 'Corriger',
    details: 'Détails',
    allow: 'Autoriser',
    signIn: 'Se connecter',
    syncNow: 'Synchroniser',
    chooseMeetings: 'Choisir les réunions',
    turnOn: 'Activer',
    resume: 'Reprendre',
  },
  actionLabel: '{{action}} : {{subject}}',
  accessFailed: 'Ouverture impossible. Passez par les réglages du téléphone.',
  retrySucceeded: 'Toutes les alarmes sont programmées',
  retryFailed: 'Nouvel échec. Redémarrez votre téléphone et réessayez.',
  test: {
    start: 'Tester',
    countdown_one: 'Sonne dans {{count}} seconde',
    countdown_other: 'Sonne dans {{count}} secondes',
    waiting: 'En attente de l’alarme…',
    lockHint: 'Verrouillez votre téléphone pour un vrai test.',
    cancel: 'Annuler l’alarme de test',
    failed: 'Votre téléphone a refusé l’alarme de test.',
  },
};
