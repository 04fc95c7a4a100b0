import type { Section } from '../../section';

export const filters: Section<'fr', 'filters'> = {};
