import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Problem } from '../../domain/get-problems';
import { usePause } from '../pause/use-pause';
import { CHECK_ICONS } from './check-icons';
import { CheckRow } from './check-row';
import { useFixAction } from './use-fix-action';

export function ProblemRow({ id, severity }: Problem): ReactElement {
  const { t } = useTranslation();
  const { resumeText } = usePause();
  return (
    <CheckRow
      icon={CHECK_ICONS[id]}
      iconTone={severity}
      title={t(`readiness.problems.${id}.title`)}
      explanation={
        id === 'paused' ? (resumeText ?? undefined) : t(`readiness.problems.${id}.explanation`)
      }
      action={useFixAction(id)}
    />
  );
}
