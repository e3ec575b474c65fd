import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import { nativeSharing } from '../sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('passes the title as the subject on both platforms', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareText({ title: 'Call sheet', message: 'Baker Beach' });

  expect(share).toHaveBeenCalledWith(
    { title: 'Call sheet', message: 'Baker Beach' },
    { subject: 'Call sheet' },
  );
});

test('copies text to the clipboard', () => {
  nativeSharing.copyText('K7QM2XPD');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7QM2XPD');
});
