import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';

import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import { useBackNavigation } from '../app-shell/use-back-navigation';
import { useAppState } from '../app-state/use-app-state';
import { useSettingsForm } from '../settings/use-settings-form';
import { FilterSummaryCard } from './filter-summary-card';
import { FilterSwitchGroups } from './filter-switch-groups';
import { KeywordGroup } from './keyword-group';

export function FiltersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useBackNavigation();
  const form = useSettingsForm();
  // With large text, a pinned summary would leave too little room for the page.
  const isLargeText = useIsLargeText();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isTyping, setIsTyping] = useState(false);
  const keywordCount = useAppState((state) => state.settings.silencedKeywords.length);

  // The keyword field ends the page. The keyboard or a new row of chips would push it out of view.
  useEffect(() => {
    if (!isTyping) return;
    const scrollToField = (): void => scrollRef.current?.scrollToEnd({ animated: false });
    scrollToField();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [isTyping, keywordCount]);

  return (
    <Screen
      title={t('filters.title')}
      navigation={navigation}
      scrollRef={scrollRef}
      footer={!isLargeText && <FilterSummaryCard />}
    >
      {isLargeText && <FilterSummaryCard />}
      <Text variant="label" tone="textMuted" style={styles.intro}>
        {t('filters.intro')}
      </Text>
      <FilterSwitchGroups form={form} />
      <KeywordGroup form={form} onFocusChange={setIsTyping} />
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: SPACING.xs } });
