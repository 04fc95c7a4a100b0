import type { Section } from '../../section';

export const history: Section<'pt', 'history'> = {};
