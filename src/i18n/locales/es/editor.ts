import type { Section } from '../../section';

export const editor: Section<'es', 'editor'> = {};
