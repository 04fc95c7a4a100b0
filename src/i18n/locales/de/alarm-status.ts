import type { Section } from '../../section';

export const alarmStatus: Section<'de', 'alarmStatus'> = {};
