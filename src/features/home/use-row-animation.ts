import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import { shallow } from 'zustand/shallow';

import type { AgendaListItem } from '../../domain/agenda/build-list-items';
import type { AppState } from '../../services/app-state';
import { TRANSITION_MS } from '../../ui/theme/metrics';
import { useServices } from '../app-state/use-services';

interface RowAnimation {
  /** The value for `RowAnimationContext`. */
  isAnimating: boolean;
  /** Call it before a change of the rows that starts in the screen. */
  animateNextRender: () => void;
}

/** Animates the rows for one transition whenever the state changes the result of `selectRows`. */
export function useRowAnimation(
  listRef: RefObject<FlashListRef<AgendaListItem> | null>,
  selectRows: (state: AppState) => readonly unknown[],
): RowAnimation {
  const { store } = useServices();
  // A count, so that a change during a transition restarts the timeout.
  const [changeCount, setChangeCount] = useState(0);

  const animateNextRender = useCallback(() => {
    // Suspends recycling, so that a new row mounts and a removed row unmounts.
    listRef.current?.prepareForLayoutAnimationRender();
    setChangeCount((count) => count + 1);
  }, [listRef]);

  useEffect(() => {
    if (changeCount === 0) return undefined;
    const timeoutId = setTimeout(() => setChangeCount(0), TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [changeCount]);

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

  return { isAnimating: changeCount > 0, animateNextRender };
}
