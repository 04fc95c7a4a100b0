import type { Section } from '../../section';

export const ring: Section<'pt', 'ring'> = {};
