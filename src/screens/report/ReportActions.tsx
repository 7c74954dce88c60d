import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ActionContext } from '../../actions/actionContext';
import { loadChosenRange } from '../../actions/comparison';
import { loadReport, type ReportSelection } from '../../actions/report';
import { exportCsv } from '../../actions/transfer/exportCsv';
import { writeExportFile } from '../../actions/transfer/writeExportFile';
import { useChartContext } from '../../components/charts/useChartContext';
import { Button } from '../../components/controls/Button';
import { useCatalog } from '../../context/catalog';
import { useServices } from '../../context/services';
import { SPACE } from '../../theme';
import { FileExportSheets } from '../shared/transfer/FileExportSheets';
import { useFileExport } from '../shared/transfer/useFileExport';
import { renderReportHtml } from './html/renderReportHtml';
import { buildReportContent } from './reportContent';

const REPORT_FILE = { baseName: 'report', extension: 'html', mimeType: 'text/html' };

export function ReportActions({ selection }: { selection: ReportSelection }) {
  const { t } = useTranslation();
  const { printHtml } = useServices();
  const catalog = useCatalog();
  const chartContext = useChartContext();
  const fileExport = useFileExport();

  async function createHtml({ store }: ActionContext): Promise<string> {
    const report = await store.read(db => loadReport(db, catalog, selection, 'complete'));
    return renderReportHtml(buildReportContent(report, catalog.groups, chartContext));
  }

  const printReport = () =>
    fileExport.transfer.run(async context => printHtml?.(await createHtml(context)));
  const exportReport = () =>
    fileExport.start(context =>
      writeExportFile(context, REPORT_FILE, async file => file.append(await createHtml(context))),
    );
  const exportEntries = () =>
    fileExport.start(async (context, monitor) => {
      const range = await context.store.read(db => loadChosenRange(db, selection, catalog.today));
      return exportCsv(context, monitor, { ...selection, range });
    });

  return (
    <View style={styles.row}>
      <Button
        label={t('report.exportCsv')}
        accessibilityLabel={t('report.exportCsvLabel')}
        variant="secondary"
        onPress={exportEntries}
      />
      {printHtml ? (
        <>
          <Button label={t('report.download')} variant="secondary" onPress={exportReport} />
          <Button
            label={t('report.print')}
            icon="document"
            style={styles.mainButton}
            onPress={printReport}
          />
        </>
      ) : (
        <Button
          label={t('report.share')}
          icon="share"
          style={styles.mainButton}
          onPress={exportReport}
        />
      )}
      <FileExportSheets fileExport={fileExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  mainButton: { flexGrow: 1 },
});
