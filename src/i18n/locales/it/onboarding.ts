import type { Section } from '../../section';

export const onboarding: Section<'it', 'onboarding'> = {};
