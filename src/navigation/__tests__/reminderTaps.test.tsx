import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createTestContext } from '../../test-utils/testContext';

test('a tap that arrives before the app is mounted opens the Entry sheet', async () => {
  const { services, devTools } = await createTestContext({ parameters: [{ name: 'Weight' }] });
  devTools.reminders.emitTap({ parameterId: 'weight', groupId: null });
  render(<App services={services} />);
  expect(await screen.findByLabelText('Value', {}, { timeout: 30_000 })).toBeOnTheScreen();
});
