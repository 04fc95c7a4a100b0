import { useEffect, useEffectEvent, useRef, type ComponentRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { useReducedMotion } from '../../ui/reduced-motion';
import { SPACING } from '../../ui/theme/metrics';

export type FormSection = 'title' | 'times' | 'link' | 'offset';

interface SectionScroll {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** Takes the layout events of the section's view, a direct child of the scroll view. */
  recordLayout(section: FormSection, event: LayoutChangeEvent): void;
  scrollToSection(section: FormSection): void;
  /** The focused section is scrolled into view when the keyboard opens or its layout changes. */
  setFocusedSection(section: FormSection | null): void;
}

export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const topsRef = useRef<Partial<Record<FormSection, number>>>({});
  const focusedRef = useRef<FormSection | null>(null);
  const animated = !useReducedMotion();

  function scrollToSection(section: FormSection | null): void {
    if (section === 'offset') {
      // The custom offset field is the last element of a section that can be taller than the view.
      scrollRef.current?.scrollToEnd({ animated });
    } else if (section !== null) {
      const y = Math.max(0, (topsRef.current[section] ?? 0) - SPACING.xs);
      scrollRef.current?.scrollTo({ y, animated });
    }
  }

  const handleKeyboardShown = useEffectEvent(() => scrollToSection(focusedRef.current));
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    scrollToSection,
    recordLayout(section, event) {
      topsRef.current[section] = event.nativeEvent.layout.y;
      if (section === focusedRef.current) scrollToSection(section);
    },
    setFocusedSection(section) {
      focusedRef.current = section;
      scrollToSection(section);
    },
  };
}
