import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { Sharing } from '../sharing';

export const nativeSharing: Sharing = {
  async shareText({ title, message }) {
    // Android reads the subject from `title`, and iOS from `subject`.
    await Share.share({ title, message }, { subject: title });
  },
  copyText: text => Clipboard.setString(text),
};
