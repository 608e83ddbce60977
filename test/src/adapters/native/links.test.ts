import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { links } from '@/adapters/native/links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

describe('links', () => {
  it('rejects when no app handles the URL', async () => {
    Linking.openURL.mockImplementation((url) => Promise.reject(new Error(`No app for ${url}`)));
    await expect(links.openUrl('tel:153')).rejects.toThrow('No app for tel:153');
  });

  it("opens the app's settings", async () => {
    await links.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('passes text to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await links.shareText('Mishi is lost');
    expect(share).toHaveBeenCalledWith({ message: 'Mishi is lost' });
  });
});
