import { render, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '~/App';
import * as sqlite from '~/platform/sqlite';

beforeEach(() => jest.clearAllMocks());

it('opens on the Identify tab', async () => {
  render(<App />);

  expect(await screen.findByRole('heading', { name: 'Identify' })).toBeOnTheScreen();
});

it('holds the splash screen until storage is open', async () => {
  render(<App />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await screen.findByRole('heading', { name: 'Identify' });
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('hides the splash screen to show a storage error', async () => {
  jest.spyOn(sqlite, 'openSqliteConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App />);

  await screen.findByRole('button', { name: 'Try again' });
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('schedules the background task', async () => {
  render(<App />);

  await screen.findByRole('heading', { name: 'Identify' });
  expect(registerTaskAsync).toHaveBeenCalledTimes(1);
});
