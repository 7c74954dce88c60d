import { configure, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestContext, type TestOptions } from './testContext';

// The first render loads React Native's modules lazily, which takes seconds without a cache.
configure({ asyncUtilTimeout: 30_000 });

/** Mounts the real app on real SQLite and waits for the Dashboard. */
export async function renderApp(options?: TestOptions) {
  const context = await createTestContext(options);
  render(<App services={context.services} />);
  await screen.findByRole('tab', { name: 'Dashboard' });
  return context;
}
