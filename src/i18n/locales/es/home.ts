import type { Section } from '../../section';

export const home: Section<'es', 'home'> = {};
