import { openStore } from '../../db/openStore';
import { createMemorySqlDriver } from '../../test-utils/memorySqlDriver';
import { subscribeSerially } from '../subscribeSerially';

const RUN_DURATION_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves while the first run of `task` is in progress. */
async function startSubscriber() {
  const store = await openStore(createMemorySqlDriver());
  const task = jest.fn(() => new Promise(resolve => setTimeout(resolve, RUN_DURATION_MS)));
  const unsubscribe = subscribeSerially(store, task);
  await jest.advanceTimersByTimeAsync(0);
  return { store, task, unsubscribe };
}

test('a revision during a run starts no concurrent run', async () => {
  const { store, task } = await startSubscriber();
  store.invalidate();
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS - 1);
  expect(task).toHaveBeenCalledTimes(1);
});

test('several revisions during a run cause one more run', async () => {
  const { store, task } = await startSubscriber();
  store.invalidate();
  store.invalidate();
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

test('unsubscribing cancels a requested run', async () => {
  const { store, task, unsubscribe } = await startSubscriber();
  store.invalidate();
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(1);
});

test('the task runs again after a failure', async () => {
  const { store, task } = await startSubscriber();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  task.mockRejectedValueOnce(new Error('EIO'));
  store.invalidate();
  await jest.runAllTimersAsync();
  store.invalidate();
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(3);
});
