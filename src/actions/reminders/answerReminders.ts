import { openStore } from '../../db/openStore';
import type { Services } from '../../services';
import { addEntries } from '../entries';
import { publishWidgetSnapshot } from '../widgets/publishSnapshot';

/** Makes the Yes and No buttons log. An entry point calls it, because no UI may be mounted. */
export function registerReminderAnswers(services: Services): void {
  services.reminders?.setAnswerHandler?.(async (parameterId, value) => {
    const context = { store: await openStore(services.sql), services };
    await addEntries(context, [{ parameterId, value }]);
    // Without a UI, nothing is subscribed to the store.
    await publishWidgetSnapshot(context).catch(error =>
      console.warn('Cannot publish the widget snapshot', error),
    );
  });
}
