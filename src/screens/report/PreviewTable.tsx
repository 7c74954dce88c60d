import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../context/theme';
import { SPACE } from '../../theme';
import type { TableContent } from './reportContent';

// An empty Text has no height, which would misalign the rows below it.
const BLANK_CELL = '\u00A0';

/** Laid out by column, so that each column is as wide as its longest cell. */
export function PreviewTable({ table }: { table: TableContent }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
      {table.columns.map(({ title, kind }, columnIndex) => {
        const cellStyle = [styles.cell, kind === 'number' && styles.numberCell];
        return (
          <View key={columnIndex} style={styles.column}>
            <AppText variant="captionBold" numberOfLines={1} style={cellStyle}>
              {title}
            </AppText>
            {table.rows.map((row, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                <AppText variant="caption" tone="normal" numberOfLines={1} style={cellStyle}>
                  {row[columnIndex] || BLANK_CELL}
                </AppText>
              </View>
            ))}
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(palette => ({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, maxWidth: 240 },
  row: { borderTopWidth: 1, borderColor: palette.hairline },
  cell: { paddingRight: SPACE.md, paddingVertical: 6 },
  numberCell: { textAlign: 'right' },
}));
