import type { Section } from '../../section';

export const readiness: Section<'zh', 'readiness'> = {};
