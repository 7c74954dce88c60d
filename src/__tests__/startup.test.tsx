import { fireEvent, screen } from '@testing-library/react-native';
import { getSettings } from '../db/settings';
import { renderApp, renderAppWithServices } from '../test-utils/renderApp';
import { createTestDevTools } from '../test-utils/testContext';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('a database that fails to open can be retried', async () => {
  const { services } = createTestDevTools();
  jest.spyOn(services.sql, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  renderAppWithServices(services);
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const { services } = createTestDevTools();
  await services.sql.connection.execute('PRAGMA user_version = 99');
  renderAppWithServices(services);
  expect(await screen.findByText('Update Daynotch')).toBeOnTheScreen();
});

test('an interrupted Delete all finishes at start-up', async () => {
  const { store } = await renderApp({ settings: { erasePending: true } });
  expect((await store.read(getSettings)).erasePending).toBe(false);
});
