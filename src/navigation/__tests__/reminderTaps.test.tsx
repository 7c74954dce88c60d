import { screen } from '@testing-library/react-native';
import { renderAppWithServices } from '../../test-utils/renderApp';
import { createTestContext } from '../../test-utils/testContext';

test('a tap that arrives before the app is mounted opens the Entry sheet', async () => {
  const { services, devTools } = await createTestContext({ parameters: [{ name: 'Weight' }] });
  devTools.reminders.emitTap({ parameterId: 'weight', groupId: null });
  renderAppWithServices(services);
  expect(await screen.findByLabelText('Value')).toBeOnTheScreen();
});
