import type { Section } from '../../section';

export const editor: Section<'de', 'editor'> = {};
