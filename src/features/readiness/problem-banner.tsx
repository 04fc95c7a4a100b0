import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { getHomeProblem, type Problem, type ProblemId } from '../../domain/get-problems';
import { Banner } from '../../ui/banner';
import { useAppState } from '../app-state/use-app-state';
import { useFixAction } from './use-fix-action';

/** Their fix makes sense only with the explanation on the readiness screen. */
const EXPLAINED_IDS: ProblemId[] = ['notificationFallback', 'shortHorizon', 'battery'];
/** Their own button says more than "Fix". */
const SELF_LABELLED_IDS: ProblemId[] = ['reconnect', 'staleSync', 'scheduling'];

function FixableBanner({ id, severity }: Problem): ReactElement {
  const { t } = useTranslation();
  const { label, onPress, isLoading } = useFixAction(id);
  const action = EXPLAINED_IDS.includes(id)
    ? {
        label: t('readiness.actions.details'),
        onPress: () => router.navigate('/settings/readiness'),
      }
    : { label: SELF_LABELLED_IDS.includes(id) ? label : t('readiness.actions.fix'), onPress };
  return (
    <Banner
      tone={severity}
      message={t(`readiness.problems.${id}.title`)}
      action={isLoading ? undefined : action}
    />
  );
}

/** Home's one most serious problem, or nothing. */
export function ProblemBanner(): ReactElement | null {
  const problem = useAppState(useShallow(getHomeProblem));
  return problem ? <FixableBanner {...problem} /> : null;
}
