import type { Section } from '../../section';

export const filters: Section<'de', 'filters'> = {
  title: 'Welche Termine klingeln',
  intro: 'Stumme Termine bleiben in deiner Liste. Der Schalter am Termin selbst hat immer Vorrang.',
  invitations: 'Bei Einladungen klingeln',
  events: 'Bei anderen Einträgen klingeln',
  limit: 'Weiter eingrenzen',
  ringTentative: {
    label: 'Mit Vorbehalt',
    explanation: 'Du hast „Vielleicht“ geantwortet',
  },
  ringUnanswered: {
    label: 'Unbeantwortet',
    explanation: 'Deine Antwort steht noch aus',
  },
  ringUnansweredAtNight: {
    label: 'Unbeantwortet, nachts',
    explanation: '{{from}} – {{until}}. Wer dich einlädt, könnte dich wecken.',
  },
  ringDeclined: {
    label: 'Abgelehnt',
    explanation: 'Du hast „Nein“ geantwortet',
  },
  ringFocusTime: {
    label: 'Fokuszeit',
    explanation: 'Zeit, die du für dich geblockt hast',
  },
  ringFromGmail: {
    label: 'Aus Gmail erstellt',
    explanation: 'Flüge, Hotels und Buchungen',
  },
  requireJoinUrl: {
    label: 'Nur mit Videolink',
    explanation: 'Termine ohne Link bleiben stumm',
  },
  keywords: {
    title: 'Nach Titel stummschalten',
    label: 'Stichwörter',
    placeholder: 'Mittag, optional',
    add: 'Stichwort hinzufügen',
    remove: '{{keyword}} entfernen',
    explanation:
      'Titel, die eines davon als ganzes Wort oder Wortfolge enthalten, klingeln nicht. Mit Kommas trennen: bis zu {{maxCount}} Stichwörter mit je {{maxLength}} Zeichen.',
    duplicate: 'Das steht schon in deiner Liste.',
    tooLong: 'Ein Stichwort darf höchstens {{maxLength}} Zeichen haben.',
    tooMany: 'Mehr als {{maxCount}} Stichwörter sind nicht möglich. Entferne zuerst eines.',
    added_one: '{{count}} Stichwort hinzugefügt',
    added_other: '{{count}} Stichwörter hinzugefügt',
  },
  discard: {
    title: 'Eingabe verwerfen?',
    message: 'Sie konnte nicht zu deinen Stichwörtern hinzugefügt werden.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  summary: {
    silenced_one: '{{count}} Termin stumm',
    silenced_other: '{{count}} Termine stumm',
    none: 'Kein Termin stumm',
    upcoming_one: 'Von {{count}} anstehenden',
    upcoming_other: 'Von {{count}} anstehenden',
    noUpcoming: 'Es stehen keine an',
    show: 'Anzeigen',
    hint: 'Soll einer trotzdem klingeln, öffne ihn und schalte seinen Alarm ein.',
    showMore: 'Mehr anzeigen',
  },
};
