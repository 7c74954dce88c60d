import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Comparison } from '../../actions/comparison';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/controls/Touchable';
import { DotLabel } from '../../components/DotLabel';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../context/formatter';
import { getNumericAggregation, mergeSummaries } from '../../domain/aggregation';
import { createCustomRangeParams } from '../../domain/periodSelection';
import { joinCaption } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';

/** Each parameter's figure for the whole range; it opens Parameter Detail on that range. */
export function RangeSummaries({ comparison: { datasets, range } }: { comparison: Comparison }) {
  const navigation = useNavigation();
  const { formatAggregationName, formatSummary } = useFormatter();
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {datasets.map(({ parameter, days }) => {
          const aggregation = getNumericAggregation(parameter);
          return (
            <Touchable
              key={parameter.id}
              label={null}
              style={styles.summary}
              onPress={() =>
                navigation.navigate('ParameterDetail', {
                  parameterId: parameter.id,
                  ...createCustomRangeParams(range),
                })
              }
            >
              <DotLabel color={parameter.color} variant="caption">
                {joinCaption(parameter.name, formatAggregationName(parameter, aggregation))}
              </DotLabel>
              <ValueText
                value={formatSummary(parameter, mergeSummaries(days), aggregation)}
                variant="heading"
              />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  // It has no padding, which Yoga would count into the percentage of `minWidth`.
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  summary: { minWidth: '50%', maxWidth: '100%', padding: SPACE.sm },
});
