import { useEffect } from 'react';
import { subscribeSerially } from '../actions/subscribeSerially';
import { publishWidgetSnapshot } from '../actions/widgets/publishSnapshot';
import { useFormatter } from './formatter';
import { useActionContext } from './services';

/** Publishes the widget snapshot at start-up, on each store revision and on a locale change. */
export function useWidgetSync(): void {
  const context = useActionContext();
  const formatter = useFormatter();
  useEffect(
    () => subscribeSerially(context.store, () => publishWidgetSnapshot(context, formatter)),
    [context, formatter],
  );
}
