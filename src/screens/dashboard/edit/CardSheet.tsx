import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { loadCardPreview, type StoredCardContent } from '../../../actions/dashboard';
import { saveCard } from '../../../actions/dashboardCards';
import { Card } from '../../../components/Card';
import { SegmentedField } from '../../../components/controls/SegmentedControl';
import { SelectRow } from '../../../components/controls/SelectRow';
import { RowCard } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { EditorSheet } from '../../../components/sheets/EditorSheet';
import { useCatalog } from '../../../context/catalog';
import { useHasLargeText } from '../../../context/layout';
import { createThemedStyles } from '../../../context/theme';
import { useShowToast } from '../../../context/toast';
import { useLiveQuery } from '../../../context/useLiveQuery';
import { useSubmission } from '../../../context/useSubmission';
import { listCardKinds, resolveCardKind } from '../../../domain/dashboardCards';
import type { SqlExecutor } from '../../../services/sql';
import { RADIUS, SPACE } from '../../../theme';
import { PERIODS } from '../../../types';
import { listParameterOptions } from '../../shared/parameterOptions';
import { CardBody } from '../CardBody';

/** Without `id` it describes a new card. */
export type EditedCard = Pick<StoredCardContent, 'parameter' | 'kind' | 'period'> & { id?: string };

interface CardSheetProps {
  card: EditedCard;
  onClose(): void;
}

/** Adds or reconfigures a card, with a live preview. Render it in a `SheetPortal`. */
export function CardSheet({ card, onClose }: CardSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const catalog = useCatalog();
  const showToast = useShowToast();
  const { submit, getError } = useSubmission();
  const [parameter, setParameter] = useState(card.parameter);
  const [selectedKind, setSelectedKind] = useState(card.kind);
  const [period, setPeriod] = useState(card.period);
  const kind = resolveCardKind(selectedKind, parameter);
  const isNew = card.id === undefined;
  const preview = useLiveQuery(
    useCallback(
      (db: SqlExecutor) => loadCardPreview(db, catalog, { parameter, kind, period }),
      [catalog, kind, parameter, period],
    ),
  );

  function selectParameter(parameterId: string): void {
    setParameter(catalog.activeParameters.find(({ id }) => id === parameterId) ?? parameter);
  }

  function submitCard(): void {
    submit(async context => {
      await saveCard(context, { id: card.id, parameterId: parameter.id, kind, period });
      onClose();
      if (isNew) {
        showToast({ message: t('dashboard.edit.added', { name: parameter.name }) });
      }
    });
  }

  return (
    <EditorSheet
      title={t(isNew ? 'dashboard.edit.add' : 'dashboard.edit.sheetTitle')}
      error={getError()}
      onSave={submitCard}
      onClose={onClose}
    >
      <View role="group" aria-label={t('dashboard.edit.preview')} style={styles.previewArea}>
        <View style={[styles.previewColumn, !hasLargeText && styles.cardWidth]}>
          <QueryView query={preview}>
            {content => (
              <Card glowColor={content.parameter.color} style={styles.previewCard}>
                <CardBody card={content} isWide={false} />
              </Card>
            )}
          </QueryView>
        </View>
      </View>
      <RowCard>
        <SelectRow
          label={t('dashboard.edit.parameter')}
          options={listParameterOptions(catalog.activeParameters)}
          value={parameter.id}
          onChange={selectParameter}
        />
      </RowCard>
      <SegmentedField
        label={t('dashboard.edit.kind')}
        options={listCardKinds(parameter).map(value => ({
          value,
          label: t(`dashboard.edit.kinds.${value}`),
        }))}
        value={kind}
        onChange={value => setSelectedKind(value)}
      />
      <SegmentedField
        label={t('dashboard.edit.period')}
        hint={t(`dashboard.edit.comparisonHint.${period}`)}
        options={PERIODS.map(value => ({ value, label: t(`dashboard.edit.periods.${value}`) }))}
        value={period}
        onChange={value => setPeriod(value)}
      />
    </EditorSheet>
  );
}

const useStyles = createThemedStyles(palette => ({
  // As tall as a card with a chart, so that the sheet keeps its height as the kind changes.
  previewArea: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 224,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.page,
  },
  previewColumn: { width: '100%' },
  cardWidth: { maxWidth: 220 },
  previewCard: { padding: SPACE.md },
}));
