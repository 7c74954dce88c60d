import { readFileSync } from 'node:fs';
import { loadNotifeeAdapter } from '../../test-utils/notifeeNativeModule';
import { createTestClock } from '../../test-utils/testClock';
import { createMemoryFlags } from '../../test-utils/testContext';

const NOW = '2026-10-31T00:00Z';
const TARGET = { parameterId: 'vitamin-d', groupId: null };
const CONTENT = { title: 'Vitamin D', body: 'Yes or no?', target: TARGET, hasAnswerButtons: true };
const DAILY = { id: 'daily', minuteOfDay: 8 * 60, weekday: null };
const MONDAY = { id: 'monday', minuteOfDay: 8 * 60, weekday: 1 };

afterEach(() => jest.restoreAllMocks());

async function createScheduledAdapter(platform) {
  const adapter = loadNotifeeAdapter(platform);
  const clock = createTestClock(NOW, 'America/New_York');
  jest.spyOn(Date, 'now').mockImplementation(clock.getNowMs);
  const startScheduler = () => adapter.createNotifeeScheduler(clock, createMemoryFlags());
  const scheduler = startScheduler();
  const scheduleDaily = (content = CONTENT) => scheduler.schedule({ content, triggers: [DAILY] });
  await scheduleDaily();
  const [{ notification }] = adapter.listTriggers();
  const createEvent = (typeName, actionId) => ({
    type: adapter.EventType[typeName],
    detail: { notification, pressAction: actionId && { id: actionId } },
  });
  const getDailyTrigger = () => adapter.listTriggers()[0].trigger;
  return {
    ...adapter,
    clock,
    scheduler,
    notification,
    startScheduler,
    scheduleDaily,
    createEvent,
    getDailyTrigger,
  };
}

describe.each(['android', 'ios'])('on %s', platform => {
  test('daily and weekly triggers pass validation and start at their next occurrence', async () => {
    const { scheduler, listTriggers, RepeatFrequency } = await createScheduledAdapter(platform);
    expect(await scheduler.schedule({ content: CONTENT, triggers: [MONDAY] })).toEqual(['monday']);
    expect(listTriggers().map(({ trigger }) => trigger)).toMatchObject([
      { timestamp: Date.parse('2026-10-31T12:00Z'), repeatFrequency: RepeatFrequency.DAILY },
      { timestamp: Date.parse('2026-11-02T13:00Z'), repeatFrequency: RepeatFrequency.WEEKLY },
    ]);
  });

  test('a rebuild cancels only the obsolete triggers', async () => {
    const { scheduler, listTriggers } = await createScheduledAdapter(platform);
    await scheduler.schedule({ content: CONTENT, triggers: [MONDAY] });
    await scheduler.cancelExcept(['monday']);
    expect(listTriggers()).toMatchObject([{ notification: { id: 'monday' } }]);
  });

  test('a tap in the foreground reaches the listener', async () => {
    const { scheduler, emitForegroundEvent, createEvent } = await createScheduledAdapter(platform);
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener);
    emitForegroundEvent(createEvent('PRESS', 'default'));
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });
});

test('on iOS a yes/no reminder uses a registered category with both buttons', async () => {
  const { nativeModule, notification } = await createScheduledAdapter('ios');
  expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
    {
      id: notification.ios.categoryId,
      actions: [
        { id: 'yes', title: 'Yes' },
        { id: 'no', title: 'No' },
      ],
    },
  ]);
});

describe('on Android', () => {
  let adapter;
  beforeEach(async () => {
    adapter = await createScheduledAdapter('android');
  });

  async function listColdStartTaps(initialNotification, events) {
    adapter.nativeModule.getInitialNotification.mockResolvedValue(initialNotification);
    const scheduler = adapter.startScheduler();
    await new Promise(setImmediate);
    const taps = [];
    scheduler.subscribeToTaps(target => taps.push(target));
    await Promise.all(events.map(adapter.runHeadlessTask));
    return taps;
  }

  test('the notification launches the app, and its buttons do not', () => {
    const { pressAction, actions } = adapter.notification.android;
    expect(pressAction.launchActivity).toBe('default');
    expect(actions.map(action => action.pressAction)).toEqual([{ id: 'yes' }, { id: 'no' }]);
  });

  test('a name is escaped, because the title is parsed as HTML', async () => {
    await adapter.scheduleDaily({ ...CONTENT, title: 'Sugar <b> & salt' });
    expect(adapter.listTriggers()[0].notification.title).toBe('Sugar &lt;b&gt; &amp; salt');
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s the alarm type is %s', async (setting, alarmType) => {
    adapter.settings.android.alarm = adapter.AndroidNotificationSetting[setting];
    await adapter.scheduleDaily();
    expect(adapter.getDailyTrigger().alarmManager).toEqual({ type: adapter.AlarmType[alarmType] });
  });

  test('a delivery moves the trigger to the same wall-clock time after a clock change', async () => {
    adapter.clock.setNow('2026-10-31T12:00Z');
    await adapter.runHeadlessTask(adapter.createEvent('DELIVERED'));
    expect(adapter.getDailyTrigger().timestamp).toBe(Date.parse('2026-11-01T13:00Z'));
  });

  test('a delivery does not restore a trigger that was cancelled meanwhile', async () => {
    await adapter.scheduler.cancelExcept([]);
    await adapter.runHeadlessTask(adapter.createEvent('DELIVERED'));
    expect(adapter.listTriggers()).toEqual([]);
  });

  test('a rebuild keeps an occurrence that the system is delivering late', async () => {
    adapter.clock.setNow('2026-10-31T12:10Z');
    await adapter.scheduleDaily();
    expect(adapter.getDailyTrigger().timestamp).toBe(Date.parse('2026-10-31T12:00Z'));
  });

  test('a cold start that reports its tap twice delivers it once', async () => {
    const event = adapter.createEvent('PRESS', 'default');
    expect(await listColdStartTaps(event.detail, [event])).toEqual([TARGET]);
  });

  test.each([
    ['an earlier button press', 'yes'],
    ['a stale launch intent', undefined],
  ])('a start that reports %s opens nothing', async (_title, actionId) => {
    expect(await listColdStartTaps(adapter.createEvent('PRESS', actionId).detail, [])).toEqual([]);
  });

  test.each([
    ['yes', 1],
    ['no', 0],
  ])('the %s button answers %d in the background', async (actionId, value) => {
    const handler = jest.fn();
    adapter.scheduler.setAnswerHandler(handler);
    await adapter.runHeadlessTask(adapter.createEvent('ACTION_PRESS', actionId));
    expect(handler.mock.calls).toEqual([['vitamin-d', value]]);
  });

  test('an answer that cannot be saved is reported in a notification', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    adapter.scheduler.setAnswerHandler(() => Promise.reject(new Error('disk is full')));
    await adapter.runHeadlessTask(adapter.createEvent('ACTION_PRESS', 'yes'));
    expect(adapter.nativeModule.displayNotification.mock.lastCall[0].body).toMatch(
      /couldn’t be saved/,
    );
  });

  test('a missing permission counts as denied only after it was requested', async () => {
    adapter.settings.authorizationStatus = adapter.AuthorizationStatus.DENIED;
    expect(await adapter.scheduler.permissionState()).toBe('undetermined');
    await adapter.scheduler.requestPermission();
    expect(await adapter.scheduler.permissionState()).toBe('denied');
  });

  test('a blocked channel counts as denied', async () => {
    adapter.nativeModule.isChannelBlocked.mockResolvedValue(true);
    expect(await adapter.scheduler.permissionState()).toBe('denied');
  });
});

// notifee finds this getter by reflection, and loses every Android event without it.
test('the installed React Native still has the bridgelessEnabled getter', () => {
  const path =
    'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/defaults/DefaultNewArchitectureEntryPoint.kt';
  expect(readFileSync(path, 'utf8')).toContain('public val bridgelessEnabled');
});
