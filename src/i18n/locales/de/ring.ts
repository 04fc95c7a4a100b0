import type { Section } from '../../section';

export const ring: Section<'de', 'ring'> = {};
