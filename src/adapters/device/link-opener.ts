import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import type { LinkOpener } from '../../ports/link-opener';

export const linkOpener: LinkOpener = {
  async open(url) {
    await Linking.openURL(url);
  },
  async copy(url) {
    await setStringAsync(url);
  },
};
