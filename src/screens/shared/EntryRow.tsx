import { useNavigation } from '@react-navigation/native';
import { ColorDot } from '../../components/ColorDot';
import { ListRow } from '../../components/ListRow';
import { ValueText } from '../../components/ValueText';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { joinCaption } from '../../i18n/valueFormat';
import type { Entry, Parameter } from '../../types';

interface EntryRowProps {
  entry: Entry;
  parameter: Parameter;
  /** What distinguishes the rows of the list: their day, their parameter, both, or only their time. */
  labelledBy: 'day' | 'parameter' | 'both' | 'time';
}

/** An entry in a list; it opens the Entry sheet. */
export function EntryRow({ entry, parameter, labelledBy }: EntryRowProps) {
  const navigation = useNavigation();
  const { today } = useCatalog();
  const formatter = useFormatter();
  const dayText = formatter.formatRelativeDay(entry.day, today);
  const timeText = formatter.formatEntryTime(entry);
  const hasParameterTitle = labelledBy === 'parameter' || labelledBy === 'both';
  const dateTimeTitle = (labelledBy === 'time' && timeText) || dayText;
  // Free text is too long for the value column, so it goes below the title.
  const isFreeText = parameter.type === 'text';
  const value = formatter.formatEntryValue(parameter, entry);
  return (
    <ListRow
      title={hasParameterTitle ? parameter.name : dateTimeTitle}
      subtitle={joinCaption(
        labelledBy === 'both' && dayText,
        labelledBy !== 'time' && timeText,
        isFreeText && entry.textValue,
        entry.note,
      )}
      leading={hasParameterTitle && <ColorDot color={parameter.color} />}
      value={!isFreeText && <ValueText value={value} variant="bodyBold" />}
      onPress={() => navigation.navigate('Entry', { parameterId: parameter.id, entryId: entry.id })}
    />
  );
}
