import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { exportBackup } from '../../actions/transfer/exportBackup';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Button, IconButton } from '../../components/controls/Button';
import { IconBadge } from '../../components/icons/IconBadge';
import { useAllSettings, useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useFlag } from '../../context/useFlag';
import { isBackupNudgeDue } from '../../domain/backupNudge';
import { createTimestamp, getDay } from '../../domain/time';
import { SPACE } from '../../theme';
import { FileExportSheets } from './transfer/FileExportSheets';
import { useFileExport } from './transfer/useFileExport';

/** Renders nothing until a backup is due. It reads the catalog and runs no query of its own. */
export function BackupNudge() {
  const { t } = useTranslation();
  const fileExport = useFileExport();
  const { clock } = useServices();
  const { today } = useCatalog();
  const settings = useAllSettings();
  const { formatShortDay } = useFormatter();
  const [dismissedAt, setDismissedAt] = useFlag<number>('backupNudgeDismissedAt');
  const { unexportedSince, dayStartHour } = settings;

  if (
    unexportedSince === null ||
    dismissedAt === undefined ||
    !isBackupNudgeDue(unexportedSince, dismissedAt, clock.getNowMs())
  ) {
    return null;
  }
  const firstDay = getDay(createTimestamp(unexportedSince, clock), dayStartHour);
  return (
    <Card style={styles.card}>
      <IconBadge name="shield" tone="quiet" />
      <View style={styles.text}>
        <AppText variant="bodyBold">{t('backup.nudge.title')}</AppText>
        <AppText variant="caption" tone="quiet">
          {t('backup.nudge.message', { day: formatShortDay(firstDay, today) })}
        </AppText>
        <Button
          label={t('backup.exportBackup')}
          variant="text"
          style={styles.action}
          onPress={() => fileExport.start(exportBackup)}
        />
      </View>
      <View style={styles.dismiss}>
        <IconButton
          icon="close"
          label={t('backup.nudge.dismiss')}
          tone="quiet"
          isPlain
          onPress={() => setDismissedAt(clock.getNowMs())}
        />
      </View>
      <FileExportSheets fileExport={fileExport} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACE.md, paddingBottom: SPACE.xs },
  text: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -SPACE.sm },
  dismiss: { margin: -SPACE.md },
});
