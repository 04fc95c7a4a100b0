import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

export interface Search {
  query: string;
  /** True from the field's focus until `closeSearch`, so that a blur does not move the results. */
  isOpen: boolean;
  setQuery: (query: string) => void;
  openSearch: () => void;
  closeSearch: () => void;
}

/** Holds the search text. Android Back closes an open search instead of leaving the app. */
export function useSearch(): Search {
  const [query, setQuery] = useState('');
  const [isOpen, setIsOpen] = useState(false);

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setQuery('');
    setIsOpen(false);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSearch();
        return true;
      });
      return () => subscription.remove();
    }, [closeSearch, isOpen]),
  );

  return { query, isOpen, setQuery, openSearch: () => setIsOpen(true), closeSearch };
}
