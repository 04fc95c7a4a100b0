import type { Section } from '../../section';

export const settings: Section<'fr', 'settings'> = {
  title: 'Réglages',
  account: {
    title: 'Compte',
    syncNow: 'Synchroniser',
    reconnect: 'Reconnecter',
    service: 'Google Agenda',
    notConnected: 'Non connecté',
    connect: 'Connecter',
  },
  sync: {
    syncing: 'Synchronisation…',
    synced: 'Synchronisé {{when}}',
    never: 'Pas encore synchronisé',
    offline:
      'Vous êtes hors ligne. Les alarmes sonnent toujours et la synchronisation reprendra au retour du réseau.',
    skipped_one:
      '{{count}} événement est illisible et risque de ne pas sonner. Vérifiez-le dans Google Agenda.',
    skipped_other:
      '{{count}} événements sont illisibles et risquent de ne pas sonner. Vérifiez-les dans Google Agenda.',
  },
  disconnect: {
    label: 'Déconnecter',
    title: 'Déconnecter Google Agenda ?',
    message:
      'Ses réunions et leurs alarmes seront retirées de ce téléphone. Celles que vous avez ajoutées restent.',
    confirm: 'Déconnecter',
    done: 'Agenda déconnecté',
  },
  calendars: {
    title: 'Agendas',
    enabledCount: '{{enabledCount}} sur {{totalCount}}',
    intro:
      'Les réunions des agendas activés sonnent. Une réunion présente dans plusieurs agendas ne sonne qu’une fois.',
    owned: 'Mes agendas',
    shared: 'Autres agendas',
    loading: 'Recherche d’autres agendas…',
    loadFailed: 'Impossible d’actualiser la liste.',
    noneEnabled: 'Aucun agenda n’est activé : seules les réunions que vous ajoutez sonneront.',
    signedOutTitle: 'Aucun agenda connecté',
    signedOutMessage: 'Connectez Google Agenda pour choisir les agendas qui sonnent.',
    connect: 'Connecter l’agenda',
  },
  sound: {
    title: 'Son',
  },
  offset: {
    label: 'Sonner',
    title: 'Quand sonner',
    explanation: 'S’applique à toutes les réunions sans délai personnalisé.',
  },
  tone: {
    label: 'Sonnerie',
    preview: 'Écouter',
    previewTone: 'Écouter {{tone}}',
    stop: 'Arrêter',
    stopTone: 'Arrêter {{tone}}',
    previewFailed: 'Impossible de lire l’extrait. Réessayez.',
    volumeNote: 'Les extraits suivent le volume multimédia. L’alarme de test donne le volume réel.',
    t1: {
      name: 'Marimba',
      description: 'Chaleureux et vif',
    },
    t2: {
      name: 'Carillon',
      description: 'Lent et clair',
    },
    t3: {
      name: 'Pulsation',
      description: 'Bips pressants',
    },
    t4: {
      name: 'Aurore',
      description: 'Harpe ascendante',
    },
    t5: {
      name: 'Balise',
      description: 'Appel en écho',
    },
  },
  vibration: {
    label: 'Vibration',
    off: 'Désactivée',
    low: 'Faible',
    med: 'Moyenne',
    high: 'Forte',
  },
  repeat: {
    label: 'Répéter jusqu’à l’arrêt',
    explanation: 'Sinon, s’arrête après une minute',
  },
  ringAgain: {
    label: 'Sonner à nouveau au début',
    explanation: 'Sauf si vous avez déjà rejoint la réunion',
  },
  dismiss: {
    title: 'Reporter et arrêter',
    label: 'Comment arrêter une alarme',
    tap: 'Toucher',
    slide: 'Glisser',
    sum: 'Calculer',
    systemStopNote:
      'Sur iPhone, le bouton Arrêter du système fonctionne toujours. Avec « Calculer », l’alarme sonne à nouveau une minute plus tard.',
  },
  snooze: {
    length: 'Durée du report',
    shorter: 'Report plus court',
    longer: 'Report plus long',
    count: 'Reports par réunion',
    fewer: 'Moins de reports',
    more: 'Plus de reports',
    note: 'Un report ne dépasse jamais le début de la réunion.',
  },
  alarms: {
    title: 'Alarmes',
    history: 'Historique',
  },
  appearance: {
    title: 'Apparence',
  },
  theme: {
    label: 'Thème',
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  language: {
    label: 'Langue',
    system: 'Système',
  },
  permissions: 'Autorisations',
  data: {
    title: 'Vos données',
    privacy:
      'Vos réunions restent sur ce téléphone. L’app ne fait que lire votre agenda, sans rien collecter ni partager.',
    removalFailed: 'La suppression n’a pas abouti. Réessayez.',
  },
  deleteAll: {
    label: 'Supprimer toutes les données',
    title: 'Supprimer toutes les données ?',
    message:
      'Les réunions, les alarmes et les réglages de l’app seront tous définitivement effacés, et votre compte sera déconnecté. Votre Google Agenda reste intact.',
    confirm: 'Supprimer',
  },
};
