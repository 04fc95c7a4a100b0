import type { Section } from '../../section';

export const onboarding: Section<'de', 'onboarding'> = {};
