import { useTranslation } from 'react-i18next';
import { setParameterArchived } from '../../actions/parameters';
import { useProGate } from '../../context/proGate';
import { useShowToast } from '../../context/toast';
import { useRunAction } from '../../context/useRunAction';
import type { Parameter } from '../../types';

/** Archives an active parameter, or unarchives an archived one within the free limit. */
export function useToggleArchived(): (parameter: Parameter) => void {
  const { t } = useTranslation();
  const { requireParameterSlots } = useProGate();
  const runAction = useRunAction();
  const showToast = useShowToast();

  return ({ id, name, archived }) =>
    requireParameterSlots(archived ? 1 : 0, () =>
      runAction(async context => {
        const undo = await setParameterArchived(context, id, !archived);
        showToast({
          message: t(`editor.${archived ? 'unarchive' : 'archive'}.done`, { name }),
          undo,
        });
      }),
    );
}
