import { useTranslation } from 'react-i18next';
import type { ActionContext } from '../../actions/actionContext';
import { createParameterGroup } from '../../actions/parameters';
import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { Button } from '../../components/controls/Button';
import { ErrorText } from '../../components/ErrorText';
import { ListRow, RowCard } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useCatalog } from '../../context/catalog';
import { useProGate } from '../../context/proGate';
import { useShowToast } from '../../context/toast';
import { useSubmission } from '../../context/useSubmission';
import { getNameKey } from '../../domain/text';
import { createBloodPressureDrafts, STARTER_COLORS } from '../shared/starters';

interface BloodPressureSheetProps {
  onCreated(): void;
  onClose(): void;
}

export function BloodPressureSheet({ onCreated, onClose }: BloodPressureSheetProps) {
  const { t } = useTranslation();
  const { parameters } = useCatalog();
  const { requireParameterSlots } = useProGate();
  const { submit, getError } = useSubmission();
  const showToast = useShowToast();
  const group = {
    name: t('editor.starters.names.bloodPressure'),
    color: STARTER_COLORS.bloodPressure,
  };
  const usedNameKeys = parameters.map(({ name }) => getNameKey(name));
  const drafts = createBloodPressureDrafts(t);
  const newDrafts = drafts.filter(({ name }) => !usedNameKeys.includes(getNameKey(name)));

  async function createGroup(context: ActionContext): Promise<void> {
    await createParameterGroup(context, group, newDrafts);
    context.services.haptics?.trigger('success');
    showToast({ message: t('editor.created', { name: group.name }) });
    onCreated();
  }

  const footer = newDrafts.length > 0 && (
    <>
      <ErrorText message={getError()} />
      <Button
        label={t('editor.bloodPressure.add', { count: newDrafts.length })}
        onPress={() => requireParameterSlots(newDrafts.length, () => submit(createGroup))}
      />
    </>
  );
  return (
    <Sheet title={group.name} dotColor={group.color} footer={footer} onClose={onClose}>
      <AppText tone="normal">{t('editor.bloodPressure.message')}</AppText>
      <RowCard>
        {drafts.map(draft => (
          <ListRow
            key={draft.name}
            title={draft.name}
            subtitle={newDrafts.includes(draft) ? null : t('editor.bloodPressure.exists')}
            leading={<ColorDot color={draft.color} size={10} />}
            trailing={<AppText tone="quiet">{draft.unit}</AppText>}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
