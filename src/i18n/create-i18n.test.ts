import { createI18n } from './create-i18n';

test.each(['<b>R&D</b>', '$t(shared.back)', '{{time}}', "$& $' $$"])(
  'keeps the calendar text %s literal',
  (title) => {
    const i18n = createI18n('en');

    const text = i18n.t('absent', { defaultValue: '{{title}} at {{time}}', title, time: '10:00' });

    expect(text).toBe(`${title} at 10:00`);
  },
);
