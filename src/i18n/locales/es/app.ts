import type { Section } from '../../section';

export const app: Section<'es', 'app'> = {};
