import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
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
  /** What distinguishes the rows of the list: their day, their parameter, or both. */
  labelledBy: 'day' | 'parameter' | 'both';
}

/** An entry in a list; it opens the Entry sheet. */
export function EntryRow({ entry, parameter, labelledBy }: EntryRowProps) {
  const navigation = useNavigation();
  const { today } = useCatalog();
  const formatter = useFormatter();
  const dayText = formatter.formatRelativeDay(entry.day, today);
  // Free text is too long for the value column, so it goes below the title.
  const isFreeText = parameter.type === 'text';
  const valueColumn = (
    <View style={styles.value}>
      <ValueText value={formatter.formatEntryValue(parameter, entry)} variant="bodyBold" />
    </View>
  );
  return (
    <ListRow
      title={labelledBy === 'day' ? dayText : parameter.name}
      subtitle={joinCaption(
        labelledBy === 'both' && dayText,
        formatter.formatEntryTime(entry),
        isFreeText && entry.textValue,
        entry.note,
      )}
      leading={labelledBy !== 'day' && <ColorDot color={parameter.color} />}
      trailing={isFreeText ? undefined : valueColumn}
      onPress={() => navigation.navigate('Entry', { parameterId: parameter.id, entryId: entry.id })}
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
