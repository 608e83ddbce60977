import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import type { LinksAdapter } from '../system.types';

export const links: LinksAdapter = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};
