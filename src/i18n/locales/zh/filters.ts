import type { Section } from '../../section';

export const filters: Section<'zh', 'filters'> = {};
