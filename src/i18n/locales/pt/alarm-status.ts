import type { Section } from '../../section';

export const alarmStatus: Section<'pt', 'alarmStatus'> = {};
