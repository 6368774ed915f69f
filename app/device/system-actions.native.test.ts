import { Linking, Platform, Share } from 'react-native';

import { systemActions } from './system-actions';

test('passes the link in the field that the platform shares', async () => {
  const url = 'https://vitrine.example/s/abc';
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await systemActions.openShareDialog('My store', url);
  expect(share).toHaveBeenCalledWith(
    Platform.select({ ios: { message: 'My store', url }, android: { message: `My store ${url}` } }),
  );
});

test("opens the app's page in system settings", async () => {
  await systemActions.openNotificationSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
