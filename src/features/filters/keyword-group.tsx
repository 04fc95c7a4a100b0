import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KEYWORD_LIMITS } from '../../domain/filters/add-keywords';
import { Chip } from '../../ui/chip';
import { Group } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { Note } from '../../ui/note';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme/metrics';
import type { SettingsFormProps } from '../settings/use-settings-form';
import { useKeywordEditor } from './use-keyword-editor';

const MAX_SINGLE_LINE_LENGTH = 28;

interface KeywordGroupProps extends SettingsFormProps {
  onFocusChange: (isFocused: boolean) => void;
}

export function KeywordGroup({ form, onFocusChange }: KeywordGroupProps): ReactElement {
  const { t } = useTranslation();
  const { keywords, draft, error, changeDraft, submitDraft, removeKeyword } =
    useKeywordEditor(form);
  return (
    <Group title={t('filters.keywords.title')}>
      <View style={styles.content}>
        <Note text={t('filters.keywords.explanation', KEYWORD_LIMITS)} />
        {keywords.length > 0 && (
          <View style={styles.chips}>
            {keywords.map((keyword) => (
              <Chip
                key={keyword}
                label={keyword}
                accessibilityLabel={t('filters.keywords.remove', { keyword })}
                trailingIcon={X}
                isOnSurface
                onPress={() => removeKeyword(keyword)}
              />
            ))}
          </View>
        )}
        <TextField
          label={t('filters.keywords.label')}
          placeholder={t('filters.keywords.placeholder')}
          value={draft}
          error={error === null ? undefined : t(`filters.keywords.${error}`, KEYWORD_LIMITS)}
          onChangeText={changeDraft}
          onSubmitEditing={submitDraft}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          // A single-line input would replace the line breaks of a pasted list with spaces.
          multiline
          numberOfLines={draft.length > MAX_SINGLE_LINE_LENGTH ? 2 : 1}
          submitBehavior="submit"
          returnKeyType="done"
          autoCapitalize="none"
          autoCorrect={false}
          isOnSurface
          trailing={
            <IconButton
              icon={Plus}
              variant="primary"
              accessibilityLabel={t('filters.keywords.add')}
              isDisabled={draft.trim() === ''}
              onPress={submitDraft}
            />
          }
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
