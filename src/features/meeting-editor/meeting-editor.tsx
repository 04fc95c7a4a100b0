import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OffsetInput } from '../../domain/editor/offset-input';
import type { MeetingFormErrors } from '../../domain/editor/parse-meeting-form';
import { parseLinkInput } from '../../domain/join-url/parse-link-input';
import type { Meeting } from '../../domain/meeting';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { useNativeControls } from '../../ui/native-controls-context';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { TextField } from '../../ui/text-field';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import { goBack } from '../app-shell/use-back-navigation';
import { useAppState } from '../app-state/use-app-state';
import { OffsetField } from '../offset-picker/offset-field';
import { RingPreview } from './ring-preview';
import { TimesGroup } from './times-group';
import { useMeetingForm } from './use-meeting-form';
import { useSectionScroll, type FormSection } from './use-section-scroll';

function getFirstInvalidSection(errors: MeetingFormErrors): FormSection {
  if (errors.title) return 'title';
  if (errors.start ?? errors.end) return 'times';
  return errors.link ? 'link' : 'offset';
}

/** `stored` is the meeting to edit, or null for a new one. */
export function MeetingEditor({ stored }: { stored: Meeting | null }): ReactElement {
  const { t } = useTranslation();
  const nativeControls = useNativeControls();
  const isLargeText = useIsLargeText();
  const defaultOffsetMin = useAppState((state) => state.settings.defaultOffsetMin);
  const { scrollRef, recordLayout, scrollToSection, setFocusedSection } = useSectionScroll();
  const form = useMeetingForm(stored, (errors) => {
    nativeControls.playHaptic('error');
    scrollToSection(getFirstInvalidSection(errors));
  });
  const { values, errors, isSubmitted, isSaving } = form;
  // Text that is still being typed is not an error yet.
  const [isLinkBlurred, setIsLinkBlurred] = useState(false);
  const linkError = isSubmitted || isLinkBlurred ? errors.link : undefined;
  const titleError = isSubmitted || values.title.trim() !== '' ? errors.title : undefined;

  /** Replaces a pasted invitation with its join URL, so that the user sees what will be saved. */
  function normalizeLink(): void {
    const link = parseLinkInput(values.link);
    setFocusedSection(null);
    setIsLinkBlurred('error' in link);
    if ('url' in link) form.setValue('link', link.url ?? '');
  }

  function changeOffset(offset: OffsetInput): void {
    // A preset unmounts the custom field, which then reports no blur.
    if (typeof offset !== 'string') setFocusedSection(null);
    form.setValue('offset', offset);
  }

  const preview = <RingPreview values={values} stored={stored} />;
  return (
    <Screen
      title={t(stored === null ? 'editor.newTitle' : 'editor.editTitle')}
      titleLayout="centered"
      navigation={{ kind: 'close', label: t('shared.close'), onPress: goBack }}
      scrollRef={scrollRef}
      footer={
        <>
          {!isLargeText && preview}
          <Button label={t('shared.save')} isLoading={isSaving} onPress={form.submit} />
        </>
      }
    >
      <TextField
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        variant="heading"
        value={values.title}
        onChangeText={(title) => form.setValue('title', title)}
        onFocus={() => setFocusedSection(null)}
        error={titleError && t(titleError)}
        autoFocus={stored === null}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <View onLayout={(event) => recordLayout('times', event)}>
        <TimesGroup
          times={values.times}
          errors={errors}
          onChange={(times) => form.setValue('times', times)}
        />
      </View>
      <View onLayout={(event) => recordLayout('link', event)}>
        <TextField
          label={t('editor.link')}
          placeholder={t('editor.linkPlaceholder')}
          value={values.link}
          onChangeText={(link) => form.setValue('link', link)}
          onFocus={() => setFocusedSection('link')}
          onBlur={normalizeLink}
          error={linkError && t(linkError)}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </View>
      <View onLayout={(event) => recordLayout('offset', event)}>
        <Group title={t('editor.alarm')}>
          <>
            <SwitchRow
              title={t('editor.alarmSwitch')}
              value={values.alarmEnabled}
              onChange={(isOn) => form.setValue('alarmEnabled', isOn)}
            />
            <View style={styles.offset}>
              <OffsetField
                input={values.offset}
                onChange={changeOffset}
                onFocus={() => setFocusedSection('offset')}
                onBlur={() => setFocusedSection(null)}
                defaultOffsetMin={defaultOffsetMin}
                isSubmitted={isSubmitted}
                isOnSurface
              />
            </View>
          </>
        </Group>
      </View>
      {/* In the footer, large text would leave no room for the fields above the keyboard. */}
      {isLargeText && preview}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offset: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
