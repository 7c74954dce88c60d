import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColumnPreview } from '../../actions/spreadsheet/previewSpreadsheet';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { IconButton } from '../../components/controls/Button';
import { Toggle } from '../../components/controls/Toggle';
import { useFormatter } from '../../context/formatter';
import type { ColumnTarget } from '../../domain/spreadsheet/types';
import { getNameKey } from '../../domain/text';
import { joinCaption } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';
import { SampleValues } from './SampleValues';

interface ColumnCardProps {
  column: ColumnPreview;
  areDatesKnown: boolean;
  onChangeTarget(columnKey: string, target: ColumnTarget): void;
  onEdit(columnKey: string): void;
}

export function ColumnCard({ column, areDatesKnown, onChangeTarget, onEdit }: ColumnCardProps) {
  const { t } = useTranslation();
  const { formatEntryCount, formatNumber, formatTypeName } = useFormatter();
  const { key, title, target, parameter, entries, newEntries } = column;
  const name = parameter?.name ?? title;
  const isIncluded = target.role !== 'ignored';
  const storedCount = entries.length - newEntries.length;
  const decimals = column.isUndecided ? 0 : (parameter?.decimals ?? 0);
  const description = joinCaption(
    t(`spreadsheet.columns.${target.role}`),
    parameter && formatTypeName(parameter),
    parameter?.unit,
    decimals > 0 && t('spreadsheet.columns.decimals', { count: decimals }),
  );
  const counts = joinCaption(
    formatEntryCount(newEntries.length),
    storedCount > 0 && t('spreadsheet.columns.stored', { total: formatNumber(storedCount) }),
    getNameKey(name) !== getNameKey(title) && t('spreadsheet.columns.source', { title }),
  );

  return (
    <Card role="group" aria-label={name} glowColor={parameter?.color} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            {parameter && <ColorDot color={parameter.color} size={10} />}
            <AppText
              variant="subheading"
              tone={isIncluded ? 'strong' : 'quiet'}
              numberOfLines={3}
              style={styles.name}
            >
              {name}
            </AppText>
          </View>
          <AppText variant="caption" tone="quiet">
            {description}
          </AppText>
        </View>
        <IconButton
          icon="edit"
          label={t('spreadsheet.columns.change', { name })}
          isPlain
          onPress={() => onEdit(key)}
        />
        <Toggle
          label={t('spreadsheet.columns.include', { name })}
          isOn={isIncluded}
          onChange={isOn => onChangeTarget(key, isOn ? column.includedTarget : { role: 'ignored' })}
        />
      </View>
      {parameter ? (
        <>
          <SampleValues column={column} parameter={parameter} areDatesKnown={areDatesKnown} />
          <AppText variant="caption" tone="normal" numberOfLines={3}>
            {column.isUndecided ? t('spreadsheet.columns.undecided') : counts}
          </AppText>
        </>
      ) : (
        <AppText variant="caption" tone={isIncluded ? 'normal' : 'quiet'} numberOfLines={1}>
          {joinCaption(...column.sampleTexts)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  titles: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
});
