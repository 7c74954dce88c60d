import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import './styles.css';

export function mountApp(app: ReactNode): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('index.html has no element with the id "root"');
  }
  // Hides inactive tabs, which would otherwise stay reachable by keyboard.
  enableScreens();
  createRoot(rootElement).render(app);
}
