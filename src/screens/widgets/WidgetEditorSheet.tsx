import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildWidgetSetup } from '../../actions/widgets/buildSnapshot';
import { loadWidgetSource } from '../../actions/widgets/publishSnapshot';
import {
  deleteWidgetConfig,
  saveWidgetConfig,
  type WidgetDraft,
} from '../../actions/widgets/widgetConfigs';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SelectRow } from '../../components/controls/SelectRow';
import { RowCard } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { EditorSheet } from '../../components/sheets/EditorSheet';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import { useShowToast } from '../../context/toast';
import { useLiveQuery } from '../../context/useLiveQuery';
import { useSubmission } from '../../context/useSubmission';
import { getDefaultWidgetDisplay } from '../../domain/widgets';
import type { SqlExecutor } from '../../services/sql';
import { RADIUS, SPACE } from '../../theme';
import { type Parameter, WIDGET_DISPLAYS } from '../../types';
import { listParameterOptions } from '../shared/parameterOptions';
import { WIDGET_HEIGHT, WidgetPreview } from './WidgetPreview';

export function createWidgetDraft(parameter: Parameter): WidgetDraft {
  return { parameterId: parameter.id, display: getDefaultWidgetDisplay(parameter) };
}

function DraftPreviews({ parameterId, display }: WidgetDraft) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { today } = useCatalog();
  const query = useLiveQuery(
    useCallback(
      async (db: SqlExecutor) => {
        const source = await loadWidgetSource(db, { id: 'preview', parameterId, display }, today);
        return source && buildWidgetSetup(source, formatter);
      },
      [display, formatter, parameterId, today],
    ),
  );
  return (
    <View style={styles.stage}>
      <QueryView query={query}>
        {setup =>
          setup && (
            <View style={styles.previews}>
              <WidgetPreview setup={setup} size="small" />
              <WidgetPreview setup={setup} size="medium" />
            </View>
          )
        }
      </QueryView>
    </View>
  );
}

interface WidgetEditorSheetProps {
  initialDraft: WidgetDraft;
  onClose(): void;
}

export function WidgetEditorSheet({ initialDraft, onClose }: WidgetEditorSheetProps) {
  const { t } = useTranslation();
  const { activeParameters } = useCatalog();
  const showToast = useShowToast();
  const { submit, getError } = useSubmission();
  const [draft, setDraft] = useState(initialDraft);
  const savedId = initialDraft.id;

  function selectParameter(parameterId: string): void {
    const parameter = activeParameters.find(({ id }) => id === parameterId);
    if (parameter && parameterId !== draft.parameterId) {
      setDraft({ ...draft, ...createWidgetDraft(parameter) });
    }
  }

  function saveDraft(): void {
    submit(async context => {
      await saveWidgetConfig(context, draft);
      onClose();
      showToast({ message: t('widgets.saved') });
    });
  }

  function removeSetup(configId: string): void {
    submit(async context => {
      const undo = await deleteWidgetConfig(context, configId);
      onClose();
      showToast({ message: t('widgets.removed'), undo });
    });
  }

  return (
    <EditorSheet
      title={t(savedId ? 'widgets.edit' : 'widgets.create')}
      error={getError()}
      deleteAction={
        savedId ? { label: t('widgets.remove'), onPress: () => removeSetup(savedId) } : undefined
      }
      onSave={saveDraft}
      onClose={onClose}
    >
      <RowCard>
        <SelectRow
          label={t('widgets.parameter')}
          options={listParameterOptions(activeParameters)}
          value={draft.parameterId}
          onChange={selectParameter}
        />
      </RowCard>
      <SegmentedControl
        label={t('widgets.display')}
        options={WIDGET_DISPLAYS.map(value => ({ value, label: t(`widgets.displays.${value}`) }))}
        value={draft.display}
        onChange={display => setDraft({ ...draft, display })}
      />
      <DraftPreviews {...draft} />
    </EditorSheet>
  );
}

const useStyles = createThemedStyles(palette => ({
  stage: {
    // Reserves the previews' height, so that the sheet does not grow when they load.
    minHeight: 2 * WIDGET_HEIGHT + 3 * SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  previews: { alignItems: 'center', gap: SPACE.md },
}));
