import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import type { Services } from '../services';
import { createTestContext, type TestOptions } from './testContext';

// Timers advance only inside `findBy` and `waitFor`. The navigator's own then never fire outside
// `act`, and a slow first render does not count towards a timeout.
beforeEach(() => jest.useFakeTimers());

export function renderAppWithServices(services: Services): void {
  render(<App services={services} />);
}

/** Mounts the real app on real SQLite and waits for the Dashboard. */
export async function renderApp(options?: TestOptions) {
  const context = await createTestContext(options);
  renderAppWithServices(context.services);
  await screen.findByRole('tab', { name: 'Dashboard' });
  return context;
}
