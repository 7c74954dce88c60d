import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import type { ParameterDraft } from '../../domain/parameterDraft';
import type { ColumnPlan, PlannedEntry } from '../../domain/spreadsheet/types';
import { getDay, getMinuteOfDay } from '../../domain/time';
import type { FormattedValue } from '../../i18n/valueFormat';
import { RADIUS, SPACE } from '../../theme';

const SAMPLE_COUNT = 3;

interface Sample {
  value: FormattedValue;
  captions: string[];
}

interface SampleValuesProps {
  column: ColumnPlan;
  parameter: ParameterDraft;
  areDatesKnown: boolean;
}

/** The first entries and the last one as they are read, or the cells as written while undecided. */
export function SampleValues({ column, parameter, areDatesKnown }: SampleValuesProps) {
  const { formatDay, formatEntryValue, formatTime } = useFormatter();
  const styles = useStyles();
  const { entries } = column;
  const sampleEntries =
    entries.length > SAMPLE_COUNT
      ? [...entries.slice(0, SAMPLE_COUNT - 1), ...entries.slice(-1)]
      : entries;

  function describeEntry(entry: PlannedEntry): Sample {
    const date = areDatesKnown ? [formatDay(getDay(entry.time, 0), 'dayMonthYear')] : [];
    const time = entry.time.dateOnly ? [] : [formatTime(getMinuteOfDay(entry.time))];
    return { value: formatEntryValue(parameter, entry), captions: [...date, ...time] };
  }

  const samples: Sample[] = column.isUndecided
    ? column.sampleTexts.map(text => ({ value: { text, unit: null }, captions: [] }))
    : sampleEntries.map(describeEntry);
  if (samples.length === 0) {
    return null;
  }
  return (
    <View style={styles.samples}>
      {samples.map(({ value, captions }, index) => (
        <View key={index} accessible style={styles.sample}>
          <ValueText variant="bodyBold" value={value} numberOfLines={2} />
          {captions.map(caption => (
            <AppText key={caption} variant="micro" tone="quiet">
              {caption}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  samples: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  sample: {
    flexGrow: 1,
    flexBasis: 80,
    padding: SPACE.sm,
    borderRadius: RADIUS.control - 2,
    backgroundColor: palette.control,
  },
}));
