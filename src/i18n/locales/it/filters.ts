import type { Section } from '../../section';

export const filters: Section<'it', 'filters'> = {};
