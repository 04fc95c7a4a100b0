import type { Section } from '../../section';

export const home: Section<'de', 'home'> = {};
