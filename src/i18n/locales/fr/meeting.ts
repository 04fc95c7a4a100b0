import type { Section } from '../../section';

export const meeting: Section<'fr', 'meeting'> = {};
