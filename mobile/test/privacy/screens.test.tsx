import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { WipeSheet } from '~/screens/privacy/WipeSheet';
import { SettingsScreen } from '~/screens/settings/SettingsScreen';
import { updatePreferences, usePreferenceStore } from '~/stores/preferences';
import { useToastStore } from '~/stores/toast';

async function denyPermissionOnce(getPermission: typeof getPermissionsAsync): Promise<void> {
  jest.mocked(getPermission).mockResolvedValueOnce({ ...(await getPermission()), granted: false });
}

describe('Settings', () => {
  it('stores the chosen confidence display', async () => {
    render(<SettingsScreen />);

    fireEvent.press(screen.getByRole('radio', { name: /^Percentage with words/ }));

    await screen.findByRole('radio', { name: /^Percentage with words/, checked: true });
    expect(usePreferenceStore.getState().confidenceDisplay).toBe('percentageWithWords');
  });

  it('keeps notifications off and says why when the permission is denied', async () => {
    await denyPermissionOnce(requestPermissionsAsync);
    render(<SettingsScreen />);

    fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true);

    await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/blocked/));
    expect(usePreferenceStore.getState().notificationsEnabled).toBe(false);
  });

  it('turns notifications off when the permission has been revoked', async () => {
    await updatePreferences({ notificationsEnabled: true });
    await denyPermissionOnce(getPermissionsAsync);

    render(<SettingsScreen />);

    await waitFor(() => expect(usePreferenceStore.getState().notificationsEnabled).toBe(false));
  });
});

it.each([
  ['', 0],
  ['DELET', 0],
  ['delete', 0],
  ['DELETE', 1],
  ['DELETE ', 1],
])('with %j typed, Delete everything confirms %i times', (text, expectedCount) => {
  const onConfirm = jest.fn();
  render(<WipeSheet isWiping={false} onConfirm={onConfirm} onClose={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Delete everything' }));

  expect(onConfirm).toHaveBeenCalledTimes(expectedCount);
});
