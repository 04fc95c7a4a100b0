import type { Section } from '../../section';

export const ring: Section<'fr', 'ring'> = {
  link: {
    openFailed: 'Impossible d’ouvrir le lien',
    copy: 'Copier le lien',
    copied: 'Lien copié',
    copyFailed: 'Impossible de copier le lien',
  },
  answerFailed: 'Votre réponse n’a pas été enregistrée. Réessayez.',
  status: {
    upcoming: 'Commence dans {{duration}}',
    starting: 'C’est l’heure',
    started: 'A commencé il y a {{duration}}',
  },
  dial: {
    upcoming: 'Commence dans',
    started: 'Commencée depuis',
    minutes_one: 'minute',
    minutes_other: 'minutes',
    hours_one: 'heure',
    hours_other: 'heures',
    minutesAgo_one: 'minute',
    minutesAgo_other: 'minutes',
  },
  meetingCount_one: '{{count}} réunion',
  meetingCount_other: '{{count}} réunions',
  snooze: {
    for: 'Reporter de {{duration}}',
    until: 'Reporter {{untilTime}}',
    remaining_one: 'encore {{count}} fois',
    remaining_other: 'encore {{count}} fois',
    partial: '{{snoozedCount}} sur {{meetingCount}}',
    noneLeft: 'Plus de report possible',
    tooLate: 'Trop tard pour reporter',
  },
  slide: 'Glissez pour arrêter',
  sum: {
    prompt: 'Calculez pour arrêter',
    wrong: 'Raté. Essayez ce calcul.',
    question: 'Combien font {{first}} plus {{second}} ?',
    answer: 'Votre réponse : {{answer}}',
    delete: 'Effacer le dernier chiffre',
    submit: 'Valider la réponse',
  },
};
