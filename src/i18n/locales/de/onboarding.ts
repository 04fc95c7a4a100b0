import type { Section } from '../../section';

export const onboarding: Section<'de', 'onboarding'> = {
  progress: 'Schritt {{step}} von {{total}}',
  continue: 'Weiter',
  sample: {
    title: 'Teammeeting',
    startsIn: 'Beginnt in {{duration}}',
  },
  signIn: {
    title: 'Nie mehr zu spät',
    message: 'Termine klingeln wie ein Wecker, im Vollbild. Einmal tippen und du bist dabei.',
    readOnly: {
      title: 'Nur Lesezugriff',
      explanation: 'Die App kann deinen Kalender nicht ändern.',
    },
    onDevice: {
      title: 'Bleibt auf deinem Handy',
      explanation: 'Nichts wird gesammelt oder geteilt.',
    },
    start: 'Über Google anmelden',
    pending: 'Anmeldung läuft …',
    skip: 'Ohne Anmeldung fortfahren',
    connected: 'Verbunden als {{email}}',
  },
  permissions: {
    title: 'Lass es klingeln',
    message: 'So erreichen dich Alarme auch, wenn dein Handy gesperrt ist.',
  },
  offset: {
    title: 'Wie früh?',
    message: 'Wähle, wann Alarme klingeln. Du kannst es für jeden Termin ändern.',
    example: 'Ein Termin um {{time}} klingelt um',
    dayBefore: 'Am Vortag',
    ringsAgain: 'Und noch einmal um {{time}}',
    finish: 'Los geht’s',
  },
};
