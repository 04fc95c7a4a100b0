import type { Section } from '../../section';

export const settings: Section<'fr', 'settings'> = {};
