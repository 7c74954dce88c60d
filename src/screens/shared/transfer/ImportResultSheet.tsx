import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, type Tone } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { IconBadge } from '../../../components/icons/IconBadge';
import type { IconName } from '../../../components/icons/iconPaths';
import { Sheet } from '../../../components/sheets/Sheet';
import { useFormatter } from '../../../context/formatter';
import { createThemedStyles } from '../../../context/theme';
import { FREE_PARAMETER_LIMIT } from '../../../domain/entitlement';
import type { ImportResult, MergeCounts } from '../../../domain/transfer/importResult';
import { joinCaption } from '../../../i18n/valueFormat';
import { RADIUS, SPACE } from '../../../theme';

const OUTCOMES = ['added', 'updated', 'skipped'] as const;

function EntryCounts({ counts }: { counts: MergeCounts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {OUTCOMES.map(outcome => {
        const isChange = outcome !== 'skipped' && counts[outcome] > 0;
        return (
          <View key={outcome} accessible style={[styles.tile, isChange && styles.changeTile]}>
            <AppText variant="value" tone={isChange ? 'action' : 'normal'}>
              {formatNumber(counts[outcome])}
            </AppText>
            <AppText variant="caption" tone="normal">
              {t(`backup.result.entries.${outcome}`, { count: counts[outcome] })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

interface DetailRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** An empty message hides the row. */
  message: string;
}

function DetailRow({ icon, tone = 'quiet', title, message }: DetailRowProps) {
  const styles = useStyles();
  return message === '' ? null : (
    <View accessible style={styles.detail}>
      <IconBadge name={icon} tone={tone} />
      <View style={styles.detailText}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" tone="normal">
          {message}
        </AppText>
      </View>
    </View>
  );
}

interface ImportResultSheetProps {
  result: ImportResult;
  /** Buttons below "Done". */
  extraActions?: ReactNode;
  onClose(): void;
}

/** Render it in a `SheetPortal`. */
export function ImportResultSheet({ result, extraActions, onClose }: ImportResultSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { entries, parameters, otherRecords, archivedNames, renames } = result;
  const allCounts = otherRecords ? [entries, parameters, otherRecords] : [entries, parameters];
  const hasChanges = allCounts.some(({ added, updated }) => added + updated > 0);

  function formatCounts(counts: MergeCounts): string {
    return joinCaption(
      ...OUTCOMES.filter(outcome => counts[outcome] > 0).map(outcome =>
        t(`backup.result.counts.${outcome}`, { total: formatNumber(counts[outcome]) }),
      ),
    );
  }

  const footer = (
    <>
      <Button label={t('common.done')} onPress={onClose} />
      {extraActions}
    </>
  );
  return (
    <Sheet
      title={t(hasChanges ? 'backup.result.title' : 'backup.result.unchangedTitle')}
      footer={footer}
      onClose={onClose}
    >
      <EntryCounts counts={entries} />
      <DetailRow icon="list" title={t('screens.Parameters')} message={formatCounts(parameters)} />
      <DetailRow
        icon="dashboard"
        title={t('backup.result.otherRecords')}
        message={otherRecords ? formatCounts(otherRecords) : ''}
      />
      <DetailRow
        icon="edit"
        title={t('backup.result.renamedTitle', { count: renames.length })}
        message={renames.map(rename => t('backup.result.rename', rename)).join('\n')}
      />
      {archivedNames.length > 0 && (
        <DetailRow
          icon="archive"
          tone="gold"
          title={t('backup.result.archivedTitle', { count: archivedNames.length })}
          message={t('backup.result.archivedMessage', {
            names: archivedNames.join(', '),
            limit: FREE_PARAMETER_LIMIT,
          })}
        />
      )}
      {allCounts.some(({ skipped }) => skipped > 0) && (
        <AppText variant="caption" tone="quiet">
          {t('backup.result.skippedHint')}
        </AppText>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(palette => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginBottom: SPACE.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: palette.control,
  },
  changeTile: { backgroundColor: palette.actionWash },
  detail: { flexDirection: 'row', gap: SPACE.md },
  detailText: { flex: 1 },
}));
