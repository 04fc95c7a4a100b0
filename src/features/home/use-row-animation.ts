import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, type RefObject } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import type { AgendaListItem } from '../../domain/agenda/build-list-items';
import type { AppState } from '../../services/app-state';
import { TRANSITION_MS } from '../../ui/theme/metrics';
import { useServices } from '../app-state/use-services';

const ROW_ANIMATION = LayoutAnimation.create(TRANSITION_MS, 'easeInEaseOut', 'opacity');

/**
 * Fades rows in and out when the state changes the result of `selectRows`. Returns the function that
 * animates the next render, for a change that starts in the screen. Cells are recycled, so a mount
 * animation would not run for a new row; FlashList supports `LayoutAnimation` instead.
 */
export function useRowAnimation(
  listRef: RefObject<FlashListRef<AgendaListItem> | null>,
  selectRows: (state: AppState) => readonly unknown[],
): () => void {
  const { store } = useServices();
  const isMotionReduced = useReducedMotion();

  const animateNextRender = useCallback(() => {
    if (isMotionReduced) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(ROW_ANIMATION);
  }, [isMotionReduced, listRef]);

  // A layout animation applies to the whole window, so it runs only while Home is on top.
  useFocusEffect(
    useCallback(() => {
      let rows = selectRows(store.getState());
      return store.subscribe((state) => {
        const previousRows = rows;
        rows = selectRows(state);
        if (!shallow(previousRows, rows)) animateNextRender();
      });
    }, [animateNextRender, selectRows, store]),
  );

  return animateNextRender;
}
