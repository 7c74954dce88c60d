import { sum } from 'd3-array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SpreadsheetPreview } from '../../actions/spreadsheet/previewSpreadsheet';
import { AppText, type Tone } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/icons/Icon';
import { IconBadge } from '../../components/icons/IconBadge';
import type { IconName } from '../../components/icons/iconPaths';
import { ValueText } from '../../components/ValueText';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles, usePalette } from '../../context/theme';
import { FREE_PARAMETER_LIMIT } from '../../domain/entitlement';
import { joinCaption } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';

interface Remark {
  icon: IconName;
  tone: Tone;
  text: string;
}

function useRemarks({ columns, problems, presetId, archivedNames }: SpreadsheetPreview): Remark[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const lineCount = useMemo(() => new Set(problems.map(line => line.lineNumber)).size, [problems]);
  const storedCount = sum(columns, column => column.entries.length - column.newEntries.length);
  const formatCount = (key: 'stored' | 'problems', count: number) =>
    t(`spreadsheet.summary.${key}`, { count, total: formatNumber(count) });

  const remarks: Remark[] = [];
  if (presetId) {
    remarks.push({ icon: 'info', tone: 'quiet', text: t(`spreadsheet.presets.${presetId}`) });
  }
  if (storedCount > 0) {
    remarks.push({ icon: 'check', tone: 'action', text: formatCount('stored', storedCount) });
  }
  if (lineCount > 0) {
    remarks.push({ icon: 'alert', tone: 'danger', text: formatCount('problems', lineCount) });
  }
  if (archivedNames.length > 0) {
    const replacements = { limit: FREE_PARAMETER_LIMIT, names: archivedNames.join(', ') };
    const text = t('spreadsheet.summary.overLimit', replacements);
    remarks.push({ icon: 'archive', tone: 'gold', text });
  }
  return remarks;
}

interface PreviewSummaryProps {
  fileName: string;
  preview: SpreadsheetPreview;
  areDatesKnown: boolean;
  onPickFile(): void;
}

export function PreviewSummary({
  fileName,
  preview,
  areDatesKnown,
  onPickFile,
}: PreviewSummaryProps) {
  const { t } = useTranslation();
  const { today } = useCatalog();
  const { formatDayRange, formatNumber } = useFormatter();
  const palette = usePalette();
  const styles = useStyles();
  const remarks = useRemarks(preview);
  const columns = preview.columns.filter(column => column.newEntries.length > 0);
  const entryCount = sum(columns, column => column.newEntries.length);
  const parameterCount = new Set(columns.map(column => column.parameter)).size;
  const caption = joinCaption(
    parameterCount > 0 && t('spreadsheet.summary.parameters', { count: parameterCount }),
    areDatesKnown && preview.dayRange && formatDayRange(preview.dayRange, today),
  );
  return (
    <Card glowColor={palette.action} style={styles.card}>
      <View style={styles.fileRow}>
        <IconBadge name="table" />
        <AppText variant="bodyBold" numberOfLines={2} style={styles.fill}>
          {fileName}
        </AppText>
        <Button
          label={t('spreadsheet.summary.changeFile')}
          variant="text"
          style={styles.changeButton}
          onPress={onPickFile}
        />
      </View>
      <View>
        <ValueText
          variant="display"
          value={{
            text: formatNumber(entryCount),
            unit: t('spreadsheet.summary.newEntries', { count: entryCount }),
          }}
        />
        {caption ? <AppText tone="normal">{caption}</AppText> : null}
      </View>
      {remarks.length > 0 && (
        <View style={styles.remarks}>
          {remarks.map(({ icon, tone, text }) => (
            <View key={icon} style={styles.remark}>
              <Icon name={icon} size={18} tone={tone} />
              <AppText variant="caption" tone="normal" style={styles.fill}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { gap: SPACE.sm, paddingTop: SPACE.md },
  fill: { flex: 1 },
  fileRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  changeButton: { marginRight: -SPACE.sm },
  remarks: {
    gap: SPACE.sm,
    marginTop: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  remark: { flexDirection: 'row', gap: SPACE.sm },
}));
