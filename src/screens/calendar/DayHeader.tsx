import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Section } from '../../components/Section';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { formatIsoDate } from '../../domain/time';
import { MIN_TOUCH_SIZE } from '../../theme';
import type { DayNumber, Parameter } from '../../types';
import { listParameterOptions } from '../shared/parameterOptions';

interface DayHeaderProps {
  day: DayNumber;
  /** The parameters that can get a new entry on `day`. */
  loggableParameters: readonly Parameter[];
  onGoToToday(): void;
}

export function DayHeader({ day, loggableParameters, onGoToToday }: DayHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = useFormatter().formatDay(day, 'longDay');
  const [firstParameter] = loggableParameters;

  function openEntrySheet(parameterId: string): void {
    navigation.navigate('Entry', { parameterId, date: formatIsoDate(day) });
  }

  const actions = (
    <View style={styles.actions}>
      {day !== today && (
        <Button
          variant="text"
          label={t('format.today')}
          accessibilityLabel={t('calendar.goToToday')}
          onPress={onGoToToday}
        />
      )}
      {firstParameter && (
        <Button
          variant="text"
          icon="plus"
          label={t('common.add')}
          accessibilityLabel={t('calendar.addEntryLabel', { date })}
          onPress={() =>
            loggableParameters.length === 1
              ? openEntrySheet(firstParameter.id)
              : setIsSheetOpen(true)
          }
        />
      )}
    </View>
  );

  return (
    <Section title={date} action={actions}>
      {isSheetOpen && (
        <SheetPortal>
          <OptionSheet
            title={t('calendar.addEntry')}
            subtitle={date}
            options={listParameterOptions(loggableParameters)}
            value={null}
            onSelect={openEntrySheet}
            onClose={() => setIsSheetOpen(false)}
          />
        </SheetPortal>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE } });
