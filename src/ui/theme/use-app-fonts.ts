import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

import { FONTS } from './typography';

const FONT_SOURCES = {
  [FONTS.regular.fontFamily]: Inter_400Regular,
  [FONTS.medium.fontFamily]: Inter_500Medium,
  [FONTS.semibold.fontFamily]: Inter_600SemiBold,
  [FONTS.bold.fontFamily]: Inter_700Bold,
};

/** `isSettled` is also true after an `error`: text then renders in the system font. */
export function useAppFonts(): { isSettled: boolean; error: Error | null } {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return { isSettled: isLoaded || error !== null, error };
}
