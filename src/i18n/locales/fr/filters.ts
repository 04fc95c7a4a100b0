import type { Section } from '../../section';

export const filters: Section<'fr', 'filters'> = {
  title: 'Réunions qui sonnent',
  intro:
    'Les réunions muettes restent dans votre liste. L’interrupteur de chaque réunion a toujours la priorité.',
  invitations: 'Sonner pour les invitations',
  events: 'Sonner pour les autres événements',
  limit: 'Restreindre',
  ringTentative: {
    label: 'Provisoires',
    explanation: 'Vous avez répondu « Peut-être »',
  },
  ringUnanswered: {
    label: 'Sans réponse',
    explanation: 'Vous n’avez pas encore répondu',
  },
  ringUnansweredAtNight: {
    label: 'Sans réponse, la nuit',
    explanation: '{{from}} – {{until}}. Toute invitation pourrait vous réveiller.',
  },
  ringDeclined: {
    label: 'Refusées',
    explanation: 'Vous avez répondu « Non »',
  },
  ringFocusTime: {
    label: 'Temps de concentration',
    explanation: 'Les plages que vous vous réservez',
  },
  ringFromGmail: {
    label: 'Créés depuis Gmail',
    explanation: 'Vols, hôtels et réservations',
  },
  requireJoinUrl: {
    label: 'Seulement avec un lien de visio',
    explanation: 'Les autres réunions restent muettes',
  },
  keywords: {
    title: 'Ne pas sonner selon le titre',
    label: 'Mots-clés',
    placeholder: 'déjeuner, facultatif',
    add: 'Ajouter le mot-clé',
    remove: 'Retirer {{keyword}}',
    explanation:
      'Les titres contenant l’un de ces mots ou expressions en entier ne sonnent pas. Séparez-les par des virgules : jusqu’à {{maxCount}}, de {{maxLength}} caractères chacun.',
    duplicate: 'C’est déjà dans votre liste.',
    tooLong: 'Un mot-clé ne peut pas dépasser {{maxLength}} caractères.',
    tooMany: 'La limite est de {{maxCount}} mots-clés. Retirez-en un d’abord.',
    added_one: '{{count}} mot-clé ajouté',
    added_other: '{{count}} mots-clés ajoutés',
  },
  discard: {
    title: 'Abandonner votre saisie ?',
    message: 'Elle n’a pas pu être ajoutée à vos mots-clés.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
  summary: {
    silenced_one: '{{count}} réunion muette',
    silenced_other: '{{count}} réunions muettes',
    none: 'Aucune réunion muette',
    upcoming_one: 'Sur {{count}} à venir',
    upcoming_other: 'Sur {{count}} à venir',
    noUpcoming: 'Vous n’en avez aucune à venir',
    show: 'Voir',
    hint: 'Pour qu’une réunion sonne quand même, ouvrez-la et activez son alarme.',
    showMore: 'Afficher plus',
  },
};
