import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExportFile } from '../../../actions/transfer/writeExportFile';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { IconBadge } from '../../../components/icons/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { SheetPortal } from '../../../components/sheets/SheetPortal';
import { useFormatter } from '../../../context/formatter';
import { useServices } from '../../../context/services';
import { createThemedStyles } from '../../../context/theme';
import { BYTES_PER_MEGABYTE } from '../../../domain/transfer/fileError';
import type { DeliveryMethod } from '../../../services/files';
import { RADIUS, SPACE } from '../../../theme';
import { TransferProgressSheet } from './TransferProgressSheet';
import type { FileExport } from './useFileExport';

const METHOD_ICONS = { share: 'share', save: 'download' } as const;

interface DeliverySheetProps {
  file: ExportFile;
  onDeliver(method: DeliveryMethod): void;
  onClose(): void;
}

function DeliverySheet({ file: { fileName, byteLength }, onDeliver, onClose }: DeliverySheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const { deliveryMethods } = useServices().files;
  const size =
    byteLength < BYTES_PER_MEGABYTE
      ? t('backup.delivery.kilobytes', { size: formatNumber(Math.ceil(byteLength / 1000)) })
      : t('backup.delivery.megabytes', { size: formatNumber(byteLength / BYTES_PER_MEGABYTE, 1) });
  const buttons = deliveryMethods.map((method, index) => (
    <Button
      key={method}
      label={t(`backup.delivery.${method}`)}
      icon={METHOD_ICONS[method]}
      variant={index === 0 ? 'primary' : 'secondary'}
      onPress={() => onDeliver(method)}
    />
  ));
  return (
    <Sheet title={t('backup.delivery.title')} footer={buttons} onClose={onClose}>
      <View style={styles.file}>
        <ListRow title={fileName} subtitle={size} leading={<IconBadge name="document" />} />
      </View>
      <AppText variant="caption" tone="quiet">
        {t('backup.delivery.hint')}
      </AppText>
    </Sheet>
  );
}

/** Render it unconditionally: it opens the progress and delivery sheets in its own portals. */
export function FileExportSheets({ fileExport }: { fileExport: FileExport }) {
  const { t } = useTranslation();
  const { transfer, pendingFile, deliverFile, discardFile } = fileExport;
  return (
    <>
      <TransferProgressSheet title={t('backup.progress.exporting')} transfer={transfer} />
      {pendingFile && (
        <SheetPortal>
          <DeliverySheet
            file={pendingFile}
            onDeliver={method => deliverFile(pendingFile, method)}
            onClose={() => discardFile(pendingFile)}
          />
        </SheetPortal>
      )}
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  file: {
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.control,
  },
}));
