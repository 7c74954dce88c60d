import { App } from '../App';
import { mountApp } from '../src/browser/mountApp';
import { createBrowserScheduler } from '../src/browser/reminders/scheduler';
import { createBrowserServices } from '../src/browser/services';

const services = createBrowserServices();
mountApp(<App services={{ ...services, reminders: createBrowserScheduler(services.clock) }} />);

// Without this grant the browser may evict the database when the device runs low on space.
// The API is absent on insecure origins, where the app reports that it cannot store data.
navigator.storage
  ?.persist()
  .catch(error => console.warn('Cannot request persistent storage', error));
