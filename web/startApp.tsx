import { App } from '../App';
import { mountApp } from '../src/browser/mountApp';
import { createBrowserScheduler } from '../src/browser/reminders/scheduler';
import { createBrowserServices } from '../src/browser/services';
import type { SqlDriver } from '../src/services/sql';

export function startApp(sql: SqlDriver): void {
  const services = createBrowserServices(sql);
  mountApp(<App services={{ ...services, reminders: createBrowserScheduler(services.clock) }} />);
}
