import { useField } from '@tanstack/react-form';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addKeywords, type KeywordError } from '../../domain/filters/add-keywords';
import { useNativeControls } from '../../ui/native-controls-context';
import { showToast } from '../../ui/toast';
import type { SettingsForm } from '../settings/use-settings-form';

interface KeywordEditor {
  keywords: string[];
  draft: string;
  error: KeywordError | null;
  /** A line break, typed or pasted, submits the text. */
  changeDraft: (text: string) => void;
  submitDraft: () => void;
  removeKeyword: (keyword: string) => void;
}

/** Leaving the screen adds the draft, and asks before it discards what cannot be added. */
export function useKeywordEditor(form: SettingsForm): KeywordEditor {
  const { t } = useTranslation();
  const nativeControls = useNativeControls();
  const field = useField({ form, name: 'silencedKeywords' });
  const keywords = field.state.value;
  const [draft, setDraft] = useState('');
  const [error, setError] = useState<KeywordError | null>(null);

  /** Text that exceeds a limit, or whose write fails, remains in the field. */
  function submitText(text: string): { addedCount: number; remainingText: string } {
    const addition = addKeywords(keywords, text);
    if (addition.keywords.length > keywords.length) field.handleChange(addition.keywords);
    const storedCount = form.getFieldValue('silencedKeywords').length;
    const remainingText = storedCount === addition.keywords.length ? addition.rejectedText : text;
    setDraft(remainingText);
    setError(addition.error);
    return { addedCount: storedCount - keywords.length, remainingText };
  }

  function changeDraft(text: string): void {
    if (/[\r\n]/.test(text)) {
      submitText(text);
    } else {
      setDraft(text);
      setError(null);
    }
  }

  function removeKeyword(keyword: string): void {
    field.handleChange(keywords.filter((candidate) => candidate !== keyword));
    setError(null);
  }

  async function confirmDiscard(leaveScreen: () => void): Promise<void> {
    const isConfirmed = await nativeControls.confirm({
      title: t('filters.discard.title'),
      message: t('filters.discard.message'),
      confirmLabel: t('filters.discard.confirm'),
      cancelLabel: t('filters.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDraft('');
    leaveScreen();
  }

  usePreventRemove(draft.trim() !== '', ({ repeat }) => {
    const { addedCount, remainingText } = submitText(draft);
    if (addedCount > 0) {
      showToast({ type: 'success', message: t('filters.keywords.added', { count: addedCount }) });
    }
    if (remainingText === '') {
      repeat();
    } else {
      void confirmDiscard(repeat);
    }
  });

  return {
    keywords,
    draft,
    error,
    changeDraft,
    submitDraft: () => submitText(draft),
    removeKeyword,
  };
}
