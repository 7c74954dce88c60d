import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { GoalHistory } from '../../actions/goalProgress';
import { Section } from '../../components/Section';
import { useLayout } from '../../context/layout';
import { GOAL_STATUSES } from '../../domain/goals';
import { SPACE } from '../../theme';
import { GoalCard } from '../shared/goals/GoalCard';

interface GoalListProps {
  histories: GoalHistory[];
  onEdit(history: GoalHistory): void;
}

function splitIntoRows(histories: GoalHistory[], columnCount: number): GoalHistory[][] {
  return range(0, histories.length, columnCount).map(index =>
    histories.slice(index, index + columnCount),
  );
}

/** A section per status, with two columns in the wide layout. */
export function GoalList({ histories, onEdit }: GoalListProps) {
  const { t } = useTranslation();
  const columnCount = useLayout().isWide ? 2 : 1;
  const sections = GOAL_STATUSES.map(status => ({
    key: status,
    data: splitIntoRows(
      histories.filter(history => history.status === status),
      columnCount,
    ),
  })).filter(section => section.data.length > 0);

  return (
    <SectionList
      sections={sections}
      keyExtractor={row => row.map(({ goal }) => goal.id).join()}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => <Section title={t(`goals.statuses.${section.key}`)} />}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(history => (
            <View key={history.goal.id} style={styles.cell}>
              <GoalCard history={history} style={styles.card} onEdit={() => onEdit(history)} />
            </View>
          ))}
          {row.length < columnCount && <View style={styles.cell} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
  row: { flexDirection: 'row', gap: SPACE.md, marginVertical: SPACE.md / 2 },
  cell: { flex: 1 },
  card: { flexGrow: 1 },
});
