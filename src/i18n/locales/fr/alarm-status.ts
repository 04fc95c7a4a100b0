import type { Section } from '../../section';

export const alarmStatus: Section<'fr', 'alarmStatus'> = {};
