import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportBackup } from '../../actions/transfer/exportBackup';
import { exportCsv } from '../../actions/transfer/exportCsv';
import { importBackup } from '../../actions/transfer/importBackup';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useAllSettings, useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { createTimestamp, getDay, getMinuteOfDay } from '../../domain/time';
import type { ImportResult } from '../../domain/transfer/importResult';
import { FileExportSheets } from '../shared/transfer/FileExportSheets';
import { ImportResultSheet } from '../shared/transfer/ImportResultSheet';
import { TransferProgressSheet } from '../shared/transfer/TransferProgressSheet';
import { useFileExport } from '../shared/transfer/useFileExport';
import { useTransfer } from '../shared/transfer/useTransfer';

function useLastBackupText(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { today } = useCatalog();
  const settings = useAllSettings();
  const { formatDaysAgo, formatTime } = useFormatter();
  if (settings.lastBackupAt === null) {
    return t('backup.neverExported');
  }
  const timestamp = createTimestamp(settings.lastBackupAt, clock);
  return t('backup.lastExported', {
    day: formatDaysAgo(getDay(timestamp, settings.dayStartHour), today),
    time: formatTime(getMinuteOfDay(timestamp)),
  });
}

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const lastBackupText = useLastBackupText();
  const fileExport = useFileExport();
  const importTransfer = useTransfer();
  const [importResult, setImportResult] = useState<ImportResult | null>(null);

  async function runImport(): Promise<void> {
    const result = await importTransfer.run(importBackup);
    if (result) {
      haptics?.trigger('success');
      setImportResult(result);
    }
  }

  return (
    <Section title={t('backup.sectionTitle')}>
      <RowCard>
        <ListRow
          title={t('backup.exportBackup')}
          subtitle={lastBackupText}
          leading={<IconBadge name="share" />}
          onPress={() => fileExport.start(exportBackup)}
        />
        <ListRow
          title={t('backup.exportCsv')}
          subtitle={t('backup.exportCsvHint')}
          leading={<IconBadge name="document" />}
          onPress={() => fileExport.start(exportCsv)}
        />
        <ListRow
          title={t('backup.importBackup')}
          subtitle={t('backup.importBackupHint')}
          leading={<IconBadge name="download" />}
          onPress={runImport}
        />
        <ListRow
          title={t('backup.importSpreadsheet')}
          subtitle={t('backup.importSpreadsheetHint')}
          leading={<IconBadge name="table" />}
          onPress={() => navigation.navigate('SpreadsheetImport')}
        />
      </RowCard>
      <FileExportSheets fileExport={fileExport} />
      <TransferProgressSheet title={t('backup.progress.importing')} transfer={importTransfer} />
      {importResult && (
        <SheetPortal>
          <ImportResultSheet result={importResult} onClose={() => setImportResult(null)} />
        </SheetPortal>
      )}
    </Section>
  );
}
