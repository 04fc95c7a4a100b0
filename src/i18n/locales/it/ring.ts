import type { Section } from '../../section';

export const ring: Section<'it', 'ring'> = {};
