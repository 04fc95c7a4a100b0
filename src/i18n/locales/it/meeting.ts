import type { Section } from '../../section';

export const meeting: Section<'it', 'meeting'> = {};
