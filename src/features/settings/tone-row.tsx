import { useField } from '@tanstack/react-form';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TONE_IDS } from '../../domain/settings';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { RadioRow } from '../../ui/radio-row';
import { Sheet } from '../../ui/sheet';
import type { SettingsFormProps } from './use-settings-form';
import { useTonePreview } from './use-tone-preview';

/** The sheet stays open after a choice, so that tones can be compared. */
export function ToneRow({ form }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const field = useField({ form, name: 'toneId' });
  const { playingToneId, hasFailed, playTone, stopTone } = useTonePreview();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    stopTone();
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Music}
        title={t('settings.tone.label')}
        value={t(`settings.tone.${field.state.value}.name`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('settings.tone.label')}
        closeLabel={t('shared.close')}
        onClose={closeSheet}
        footer={hasFailed && <FieldError message={t('settings.tone.previewFailed')} />}
      >
        <Group role="radiogroup" footer={t('settings.tone.volumeNote')}>
          {TONE_IDS.map((toneId) => {
            const tone = t(`settings.tone.${toneId}.name`);
            const isPlaying = toneId === playingToneId;
            const action = isPlaying ? 'stop' : 'preview';
            return (
              <RadioRow
                key={toneId}
                title={tone}
                explanation={t(`settings.tone.${toneId}.description`)}
                isSelected={toneId === field.state.value}
                onSelect={() => field.handleChange(toneId)}
                trailing={
                  <Button
                    size="small"
                    style={styles.previewButton}
                    variant={isPlaying ? 'primary' : 'tonal'}
                    icon={isPlaying ? CircleStop : Play}
                    label={t(`settings.tone.${action}`)}
                    accessibilityLabel={t(`settings.tone.${action}Tone`, { tone })}
                    onPress={isPlaying ? stopTone : () => void playTone(toneId)}
                  />
                }
              />
            );
          })}
        </Group>
      </Sheet>
    </>
  );
}

// The shorter Stop label must not resize the button.
const styles = StyleSheet.create({ previewButton: { minWidth: 116 } });
