import type { Section } from '../../section';

export const meeting: Section<'fr', 'meeting'> = {
  source: {
    google: 'Google Agenda',
    manual: 'Ajoutée par vous',
  },
  recurring: 'Récurrente',
  now: 'En cours',
  dayAndTime: '{{day}}, {{time}}',
  noLink: 'Pas de lien de visio',
  allDay: {
    label: 'toute la journée',
    title: 'Sans alarme',
    message: 'Les événements sur toute la journée n’ont pas d’heure de début.',
  },
  timeline: {
    rings: 'Sonne',
    ringsAgain: 'Sonne à nouveau',
    starts: 'Commence',
    started: 'A commencé',
  },
  tooSoon: 'Trop proche pour sonner {{duration}} avant : l’alarme a sonné aussitôt.',
  schedulingError: {
    message: 'Votre téléphone a refusé cette alarme. Elle risque de ne pas sonner.',
    action: 'Vérifier',
  },
  allAlarmsOff: {
    message: 'Aucune réunion ne sonnera tant que les alarmes seront désactivées.',
    action: 'Activer',
  },
  followUp: {
    title: 'Sonneries à venir',
    snooze: 'Report',
    repeat: 'Répétition',
    atStart: 'À nouveau au début',
    cancel: 'Annuler : {{alarm}}',
    cancelled: 'Sonnerie annulée',
  },
  settings: {
    title: 'Alarme de cette réunion',
    scopeTitle: 'Alarme pour',
    alarm: 'Alarme',
    ring: 'Sonner',
    snoozes: 'Reports',
    noSnoozes: 'Aucun',
    snoozeHelp: 'Nombre de fois où vous pouvez reporter cette alarme.',
    seriesWithValue: 'Série, {{value}}',
    setForMeeting: 'Cette réunion seulement',
    setForSeries: 'Défini pour toute la série',
    meetingDiffers: 'Cette réunion : {{value}}',
    resetToSeries: 'Utiliser les réglages de la série',
    resetToDefaults: 'Utiliser mes réglages par défaut',
  },
  scope: {
    meeting: 'Cette réunion',
    series: 'Toute la série',
  },
  appliesTo: {
    meeting: 'S’applique uniquement à cette réunion.',
    series: 'S’applique à toutes les réunions de la série, y compris celles à venir.',
  },
  readOnly: 'Modifiez l’heure ou le titre dans Google Agenda.',
  edit: 'Modifier',
  delete: {
    action: 'Supprimer la réunion',
    title: 'Supprimer cette réunion ?',
    message: 'La réunion « {{title}} » et son alarme seront supprimées.',
    confirm: 'Supprimer',
    done: 'Réunion supprimée',
  },
  removed: {
    title: 'Cette réunion n’existe plus',
    message: 'Elle a été annulée ou supprimée. Son alarme ne sonnera pas.',
  },
};
