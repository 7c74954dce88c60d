import type { ActionContext } from '../src/actions/actionContext';
import { deleteAllData } from '../src/actions/deleteAllData';
import { registerReminderAnswers } from '../src/actions/reminders/answerReminders';
import { openStore } from '../src/db/openStore';
import type { Services } from '../src/services';
import type { NotificationPermissionState } from '../src/services/reminders';
import { createBillingStandIn, type StandInStorage } from './billingStandIn';
import { createReminderStandIn } from './reminders/reminderStandIn';
import { createSampleHistory } from './sampleHistory';
import { applySeed, type Seed } from './seed';
import { createWidgetStandIn } from './widgets/widgetStandIn';

/** Adds the stand-ins to a platform's services, with the controls that the panel and tests use. */
export function createDevTools(platformServices: Services, standInStorage?: StandInStorage) {
  const billing = createBillingStandIn(platformServices.clock, standInStorage);
  const reminders = createReminderStandIn(platformServices.clock, standInStorage);
  const widgets = createWidgetStandIn(platformServices.widgets);
  const services: Services = {
    ...platformServices,
    billing: billing.service,
    // A phone's debug build keeps its real notifications.
    reminders: platformServices.reminders ?? reminders.scheduler,
    widgets: widgets.host,
  };
  registerReminderAnswers(services);

  async function getContext(): Promise<ActionContext> {
    return { store: await openStore(services.sql), services };
  }

  async function loadSeed(seed: Seed): Promise<void> {
    await applySeed(await getContext(), seed);
  }

  return {
    services,
    billing,
    reminders,
    widgets,
    getContext,
    loadSeed,
    /** Replaces all data. */
    async loadSampleHistory(): Promise<void> {
      await deleteAllData(await getContext());
      await loadSeed(createSampleHistory(services.clock));
    },
    /** The new revision stands for the return from the system settings. */
    async setNotificationPermission(permission: NotificationPermissionState): Promise<void> {
      await reminders.setPermission(permission);
      (await getContext()).store.invalidate();
    },
    /** Sets the billing stand-in too, so that the next status check agrees. */
    async setPro(proActive: boolean): Promise<void> {
      await billing.updateState({ isSubscribed: proActive });
      await loadSeed({ settings: { proActive, proCheckedAt: services.clock.getNowMs() } });
    },
  };
}

export type DevTools = ReturnType<typeof createDevTools>;
