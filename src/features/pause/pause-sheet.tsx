import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PauseLength } from '../../domain/alarms/pause';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { PauseOptions } from './pause-options';
import { usePause } from './use-pause';

const DEFAULT_LENGTH: PauseLength = { type: 'hour' };

interface PauseSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function PauseSheet({ isVisible, onClose }: PauseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { resumeText, startPause, endPause } = usePause();
  const [length, setLength] = useState(DEFAULT_LENGTH);

  function closeSheet(): void {
    setLength(DEFAULT_LENGTH);
    onClose();
  }

  function handleConfirm(): void {
    startPause(length);
    closeSheet();
  }

  function handleResume(): void {
    endPause();
    closeSheet();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t(resumeText === null ? 'pause.title' : 'pause.paused')}
      closeLabel={t('shared.close')}
      onClose={closeSheet}
      footer={
        <Button
          label={t(resumeText === null ? 'pause.confirm' : 'pause.change')}
          onPress={handleConfirm}
        />
      }
    >
      {resumeText !== null && (
        <Banner
          tone="warning"
          icon={CirclePause}
          message={resumeText}
          action={{ label: t('pause.resume'), onPress: handleResume }}
        />
      )}
      <PauseOptions value={length} onChange={setLength} />
    </Sheet>
  );
}
