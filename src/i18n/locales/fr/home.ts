import type { Section } from '../../section';

export const home: Section<'fr', 'home'> = {
  title: 'Réunions',
  settings: 'Réglages',
  addMeeting: 'Ajouter une réunion',
  connectCalendar: 'Connecter l’agenda',
  allAlarms: 'Toutes les alarmes',
  sync: {
    notConnected: 'Aucun agenda connecté',
    syncing: 'Synchronisation…',
    never: 'Pas encore synchronisé',
    synced: 'Synchronisé {{ago}}',
    failed: 'Échec de la synchro · mis à jour {{ago}}',
    offline: 'Hors ligne, dernière synchronisation {{when}}',
    offlineNeverSynced: 'Hors ligne. Votre agenda se synchronisera au retour de la connexion.',
  },
  card: {
    nextAlarmIn: 'Prochaine alarme dans',
    snoozedFor: 'Reportée, sonne à nouveau dans',
    rings: 'Alarme : {{when}}',
    starts: 'Début : {{when}}',
    units: {
      days: 'j',
      hours: 'h',
      minutes: 'min',
      seconds: 's',
    },
    noAlarm: 'Aucune alarme à venir',
    noAlarmMessage: 'Aucune des réunions ci-dessous ne va sonner.',
    allOff: 'Toutes les alarmes sont désactivées',
    allOffMessage: 'Rien ne sonnera tant que vous ne les aurez pas réactivées.',
    turnOn: 'Activer les alarmes',
  },
  search: {
    label: 'Rechercher une réunion',
    clear: 'Effacer la recherche',
  },
  filter: {
    label: 'Filtrer par alarme',
    all: 'Toutes',
    alarmOn: 'Avec alarme',
    alarmOff: 'Sans alarme',
  },
  row: {
    allDay: 'Journée',
    tooSoon: 'Trop proche',
    now: 'En cours',
    alarmSwitch: 'Alarme pour {{title}}',
    source: {
      google: 'De Google Agenda',
      manual: 'Ajoutée par vous',
    },
  },
  empty: {
    loading: 'Chargement de vos réunions',
    title: 'Aucune réunion à venir',
    signedOutMessage:
      'Connectez votre agenda et vos réunions sonneront comme un réveil. Ou ajoutez-en une vous-même.',
    connectedMessage:
      'Profitez du calme. Les nouvelles réunions de votre agenda auront leur alarme automatiquement.',
    syncNow: 'Synchroniser',
    syncFailed: 'Impossible de charger vos réunions',
    offline: 'En attente de connexion',
    offlineMessage:
      'Votre agenda se chargera une fois en ligne. Les réunions que vous ajoutez sonnent même hors ligne.',
  },
  noResult: {
    title: 'Aucune réunion trouvée',
    query: 'Rien ici ne correspond à « {{query}} ».',
    alarmOn: 'Aucune réunion n’a son alarme activée.',
    alarmOff: 'Toutes les réunions ont leur alarme activée.',
    showAll: 'Voir toutes les réunions',
  },
};
