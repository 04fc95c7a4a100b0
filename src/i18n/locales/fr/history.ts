import type { Section } from '../../section';

export const history: Section<'fr', 'history'> = {};
