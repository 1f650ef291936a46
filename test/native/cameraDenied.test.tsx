import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PlatformContext } from '@/context/PlatformContext';
import { deviceFeatures } from '@/lib/device';
import { CameraDenied } from '@/screens/record/CameraDenied';

test('with the camera refused, the Settings link opens the system’s settings', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PlatformContext value={deviceFeatures}>
        <CameraDenied kind="finding" />
      </PlatformContext>
    </SafeAreaInsetsContext>,
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
