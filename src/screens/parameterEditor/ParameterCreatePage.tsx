import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionContext } from '../../actions/actionContext';
import { createParameter, type ParameterInput } from '../../actions/parameters';
import { ChipGroup } from '../../components/controls/Chip';
import { Section } from '../../components/Section';
import { DiscardDialog, DiscardGuard } from '../../components/sheets/DiscardGuard';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import { useProGate } from '../../context/proGate';
import { useShowToast } from '../../context/toast';
import { useGoBack } from '../../context/useGoBack';
import { getPresetColor } from '../../domain/colors';
import { createParameterDraft } from '../../domain/parameterDraft';
import type { RouteProps } from '../routes';
import { StarterChips } from '../shared/StarterChips';
import {
  createStarterDraft,
  type SingleStarterId,
  STARTER_IDS,
  type StarterId,
} from '../shared/starters';
import { BloodPressureSheet } from './BloodPressureSheet';
import { createFormValues } from './formValues';
import { ParameterForm } from './ParameterForm';
import { useParameterForm } from './useParameterForm';

export function ParameterCreatePage({ route }: RouteProps<'ParameterCreate'>) {
  const { t } = useTranslation();
  const { parameters } = useCatalog();
  const formatter = useFormatter();
  const { isWide } = useLayout();
  const { requireParameterSlots } = useProGate();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const initialStarterId = STARTER_IDS.find(id => id === route.params?.starter);
  const [isGroupStarterOpen, setIsGroupStarterOpen] = useState(
    initialStarterId === 'bloodPressure',
  );
  const [unconfirmedStarterId, setUnconfirmedStarterId] = useState<SingleStarterId | null>(null);
  const form = useParameterForm(() => {
    const draft =
      initialStarterId && initialStarterId !== 'bloodPressure'
        ? createStarterDraft(initialStarterId, t)
        : createParameterDraft({ name: '', color: getPresetColor(parameters.length) });
    return createFormValues(draft, formatter);
  });

  // A link opens this screen without the check that the app's own buttons make first.
  const checkFreeLimit = useEffectEvent(() => requireParameterSlots(1, () => {}));
  useEffect(() => checkFreeLimit(), []);

  function applyStarter(starterId: SingleStarterId): void {
    const { groupId, tagIds } = form.values;
    form.resetValues(
      createFormValues({ ...createStarterDraft(starterId, t), groupId }, formatter, tagIds),
    );
    setUnconfirmedStarterId(null);
  }

  function selectStarter(starterId: StarterId): void {
    if (starterId === 'bloodPressure') {
      setIsGroupStarterOpen(true);
    } else if (form.hasUnsavedChanges) {
      setUnconfirmedStarterId(starterId);
    } else {
      applyStarter(starterId);
    }
  }

  async function saveParameter(context: ActionContext, input: ParameterInput): Promise<void> {
    const { name } = await createParameter(context, input);
    showToast({ message: t('editor.created', { name }) });
  }

  const starters = (
    <Section title={t('editor.starters.title')}>
      <ChipGroup isScrollable={!isWide} label={t('editor.starters.title')}>
        <StarterChips selectedName={form.values.name} onSelect={selectStarter} />
      </ChipGroup>
    </Section>
  );
  return (
    <ParameterForm
      title={t('screens.ParameterCreate')}
      form={form}
      header={starters}
      onSave={() => requireParameterSlots(1, () => form.submitValues(saveParameter))}
    >
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges && !isGroupStarterOpen} />
      {unconfirmedStarterId && (
        <DiscardDialog
          onDiscard={() => applyStarter(unconfirmedStarterId)}
          onClose={() => setUnconfirmedStarterId(null)}
        />
      )}
      {isGroupStarterOpen && (
        <SheetPortal>
          <BloodPressureSheet onCreated={goBack} onClose={() => setIsGroupStarterOpen(false)} />
        </SheetPortal>
      )}
    </ParameterForm>
  );
}
