import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderApp, renderAppWithServices } from '../../../test-utils/renderApp';
import { createTestDevTools } from '../../../test-utils/testContext';

async function openSettings() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
}

async function openUpgradeSheet() {
  await openSettings();
  fireEvent.press(await screen.findByText('Daynotch Pro'));
}

test('a build without billing lists the benefits and offers no purchase', async () => {
  renderAppWithServices({ ...createTestDevTools().services, billing: undefined });
  await openUpgradeSheet();
  expect(await screen.findByText('Purchases aren’t available in this build.')).toBeOnTheScreen();
  expect(screen.getByText('Unlimited parameters')).toBeOnTheScreen();
  expect(screen.queryByText('Get Pro')).toBeNull();
});

test('prices that failed to load can be retried', async () => {
  const { devTools } = await renderApp();
  await devTools.billing.updateState({ hasOutage: true });
  await openUpgradeSheet();
  const retryButton = await screen.findByText('Try again');
  await devTools.billing.updateState({ hasOutage: false });
  fireEvent.press(retryButton);
  expect(await screen.findByText('$19.99')).toBeOnTheScreen();
});

test('a lapse is noticed on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const { devTools } = await renderApp({ isPro: true });
  await openSettings();
  await screen.findByText('Active · confirmed today');
  await devTools.billing.updateState({ isSubscribed: false });
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  });
  expect(await screen.findByText('Free version · 0 of 10 parameters')).toBeOnTheScreen();
});
