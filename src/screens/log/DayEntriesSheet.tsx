import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { RowCard } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/sheets/Sheet';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLiveQuery } from '../../context/useLiveQuery';
import { listEntries } from '../../db/entries';
import { formatIsoDate } from '../../domain/time';
import { joinCaption } from '../../i18n/valueFormat';
import type { SqlExecutor } from '../../services/sql';
import type { DayNumber, Parameter } from '../../types';
import { EntryRow } from '../shared/EntryRow';

const MAX_LISTED_ENTRY_COUNT = 30;

interface DayEntriesSheetProps {
  parameter: Parameter;
  day: DayNumber;
  entryCount: number;
  /** Also called when the last entry is deleted. */
  onClose(): void;
}

export function DayEntriesSheet({ parameter, day, entryCount, onClose }: DayEntriesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCatalog();
  const { formatEntryCount, formatRelativeDay } = useFormatter();
  const parameterId = parameter.id;
  const query = useLiveQuery(
    useCallback(
      (db: SqlExecutor) =>
        listEntries(db, parameterId, {
          range: { startDay: day, endDay: day },
          limit: MAX_LISTED_ENTRY_COUNT,
        }),
      [day, parameterId],
    ),
  );

  useEffect(() => {
    if (entryCount === 0) {
      onClose();
    }
  }, [entryCount, onClose]);

  function showAllEntries(): void {
    onClose();
    navigation.navigate('ParameterDetail', {
      parameterId,
      period: 'day',
      date: formatIsoDate(day),
    });
  }

  const footer = entryCount > MAX_LISTED_ENTRY_COUNT && (
    <Button
      label={t('log.dayEntries.showAll', { entryCount: formatEntryCount(entryCount) })}
      variant="secondary"
      onPress={showAllEntries}
    />
  );
  return (
    <Sheet
      title={parameter.name}
      subtitle={joinCaption(formatRelativeDay(day, today), t('log.dayEntries.hint'))}
      dotColor={parameter.color}
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={query}>
        {entries => (
          <RowCard>
            {entries.map(entry => (
              <EntryRow key={entry.id} entry={entry} parameter={parameter} labelledBy="time" />
            ))}
          </RowCard>
        )}
      </QueryView>
    </Sheet>
  );
}
