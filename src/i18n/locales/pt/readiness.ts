import type { Section } from '../../section';

export const readiness: Section<'pt', 'readiness'> = {};
