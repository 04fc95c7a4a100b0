import type { Section } from '../../section';

export const editor: Section<'it', 'editor'> = {};
