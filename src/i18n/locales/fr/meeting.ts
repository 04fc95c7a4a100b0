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
    title: 'Pas d’alarme',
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
    message: 'Aucune réunion ne sonnera tant que les alarmes sont désactivées.',
    action: 'Activer',
  },
  followUp: {
    title: 'Sonneries à venir',
    snooze: 'Rappel',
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
    snoozes: 'Rappels',
    noSnoozes: 'Aucun',
    snoozeHelp: 'Nombre de fois où vous pouvez reporter cette alarme.',
    series: 'Série',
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
    series: 'S’applique à toutes les réunions de la série, y compris à venir.',
  },
  readOnly: 'Modifiez l’heure ou le titre dans Google Agenda.',
  edit: 'Modifier',
  delete: {
    action: 'Supprimer la réunion',
    title: 'Supprimer cette réunion ?',
    message: '« {{title}} » et son alarme seront supprimés.',
    confirm: 'Supprimer',
    done: 'Réunion supprimée',
  },
  removed: {
    title: 'Cette réunion n’existe plus',
    message: 'Elle a été annulée ou supprimée. Son alarme ne sonnera pas.',
  },
};
