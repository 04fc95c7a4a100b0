import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';

import { Note } from '../../ui/note';
import { Screen } from '../../ui/screen';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { useBackNavigation } from '../app-shell/use-back-navigation';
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
  const [keywordGroupHeight, setKeywordGroupHeight] = useState(0);

  // The keyword field ends the page. The keyboard, more chips or an error would push it out of view.
  useEffect(() => {
    if (!isTyping) return;
    const scrollToField = (): void => scrollRef.current?.scrollToEnd({ animated: false });
    scrollToField();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [isTyping, keywordGroupHeight]);

  return (
    <Screen
      title={t('filters.title')}
      navigation={navigation}
      scrollRef={scrollRef}
      hasFooterDivider
      footer={!isLargeText && <FilterSummaryCard />}
    >
      {isLargeText && <FilterSummaryCard />}
      <Note variant="label" text={t('filters.intro')} />
      <FilterSwitchGroups form={form} />
      <View onLayout={(event) => setKeywordGroupHeight(event.nativeEvent.layout.height)}>
        <KeywordGroup form={form} onFocusChange={setIsTyping} />
      </View>
    </Screen>
  );
}
