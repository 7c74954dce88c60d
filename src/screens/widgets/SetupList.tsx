import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildWidgetSetup, type WidgetSource } from '../../actions/widgets/buildSnapshot';
import type { WidgetDraft } from '../../actions/widgets/widgetConfigs';
import { Button } from '../../components/controls/Button';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import { useServices } from '../../context/services';
import { useShowToast } from '../../context/toast';
import { SPACE } from '../../theme';
import type { WidgetSetup } from '../../types';
import { MEDIUM_WIDGET_WIDTH, WidgetPreview } from './WidgetPreview';

function PinButton({ setup }: { setup: WidgetSetup }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const requestPin = useServices().widgets?.requestPin;
  if (!requestPin) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon="phone"
      label={t('widgets.pin')}
      accessibilityLabel={t('widgets.pinNamed', { title: setup.title })}
      onPress={() =>
        requestPin(setup.id).then(
          () => showToast({ message: t('widgets.pinRequested') }),
          () => showToast({ message: t('widgets.pinFailed'), isError: true }),
        )
      }
    />
  );
}

interface SetupListProps {
  sources: readonly WidgetSource[];
  onEdit(draft: WidgetDraft): void;
}

export function SetupList({ sources, onEdit }: SetupListProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isWide } = useLayout();
  return (
    <View style={isWide ? styles.grid : styles.list}>
      {sources.map(source => {
        const { id, parameter, display } = source;
        const setup = buildWidgetSetup(source, formatter);
        return (
          <View key={id} style={isWide ? styles.gridItem : styles.listItem}>
            <WidgetPreview setup={setup} size="medium" />
            <View style={styles.actions}>
              <Button
                variant="text"
                icon="edit"
                label={t('common.edit')}
                accessibilityLabel={t('widgets.editNamed', { title: setup.title })}
                onPress={() => onEdit({ id, parameterId: parameter.id, display })}
              />
              <PinButton setup={setup} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignItems: 'center', gap: SPACE.sm },
  listItem: { width: '100%', maxWidth: MEDIUM_WIDGET_WIDTH },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.sm,
  },
  gridItem: { width: '49%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
