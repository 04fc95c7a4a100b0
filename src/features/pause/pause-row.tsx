import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui/list-row';
import { PauseSheet } from './pause-sheet';
import { usePause } from './use-pause';

/** A row for a Group. It shows the pause in effect and opens the sheet. */
export function PauseRow(): ReactElement {
  const { t } = useTranslation();
  const { resumeText } = usePause();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isPaused = resumeText !== null;
  return (
    <>
      <ListRow
        icon={CirclePause}
        iconTone={isPaused ? 'warning' : 'accent'}
        title={t(isPaused ? 'pause.paused' : 'pause.title')}
        explanation={resumeText ?? t('pause.explanation')}
        explanationTone={isPaused ? 'warning' : 'textMuted'}
        onPress={() => setIsSheetVisible(true)}
      />
      <PauseSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
