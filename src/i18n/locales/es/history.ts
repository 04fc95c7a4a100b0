import type { Section } from '../../section';

export const history: Section<'es', 'history'> = {};
