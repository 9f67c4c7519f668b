import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './types';

export const systemSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
