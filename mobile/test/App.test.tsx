import { render, screen } from '@testing-library/react-native';

import { App } from '~/App';

it('opens on the Identify tab', async () => {
  render(<App />);

  expect(
    await screen.findByRole('heading', { name: 'Identify' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
