import type { Section } from '../../section';

export const onboarding: Section<'pt', 'onboarding'> = {};
