import { createDevTools } from '../../dev/devTools';
import type { Seed } from '../../dev/seed';
import { createMemoryFiles } from './memoryFiles';
import { createMemorySqlDriver } from './memorySqlDriver';
import { createTestClock } from './testClock';

export interface TestOptions extends Seed {
  now?: string;
  timeZone?: string;
  languageTag?: string;
  isPro?: boolean;
}

export function createMemoryFlags() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    clear: async () => values.clear(),
  };
}

export function createTestDevTools({
  now = '2027-01-21T14:30:00+01:00',
  timeZone = 'Europe/Berlin',
  languageTag = 'en-GB',
}: TestOptions = {}) {
  return createDevTools({
    sql: createMemorySqlDriver(),
    clock: createTestClock(now, timeZone),
    getLocale: () => ({ languageTag, uses24HourClock: true }),
    flags: createMemoryFlags(),
    files: createMemoryFiles(),
    // Host components: a test finds one by its label and fires `change` on it.
    pickers: { DatePicker: 'DatePicker', TimePicker: 'TimePicker' },
  });
}

/** An `ActionContext` on a new in-memory database that holds the seed in `options`. */
export async function createTestContext(options: TestOptions = {}) {
  const devTools = createTestDevTools(options);
  await devTools.loadSeed(options);
  if (options.isPro) {
    await devTools.setPro(true);
  }
  return { ...(await devTools.getContext()), devTools };
}
