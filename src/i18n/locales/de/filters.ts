import type { Section } from '../../section';

export const filters: Section<'de', 'filters'> = {};
