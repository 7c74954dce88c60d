import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SelectRow } from '../../components/controls/SelectRow';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/icons/Icon';
import { useHasLargeText } from '../../context/layout';
import { createThemedStyles } from '../../context/theme';
import type { Answer, Question } from '../../domain/spreadsheet/questions';
import { RADIUS, SPACE } from '../../theme';
import { useQuestionText } from './useQuestionText';

interface QuestionProps {
  question: Question;
  onAnswer(question: Question, answer: Answer): void;
}

/** A question that the file cannot settle, with each reading as a tile. */
export function QuestionCard({ question, onAnswer }: QuestionProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { prompt, options } = useQuestionText(question);
  return (
    <Card style={[styles.card, question.answer === null && styles.openCard]}>
      <AppText variant="subheading">{prompt}</AppText>
      <View role="radiogroup" aria-label={prompt} style={styles.options}>
        {options.map(({ value, label, reading, hint }) => {
          const isSelected = value === question.answer;
          const caption = reading ? label : hint;
          return (
            <Touchable
              key={value}
              role="radio"
              label={null}
              aria-checked={isSelected}
              onPress={() => onAnswer(question, value)}
              style={[
                styles.option,
                hasLargeText && styles.fullOption,
                isSelected && styles.selectedOption,
              ]}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                {isSelected && <Icon name="check" size={13} tone="onAction" />}
              </View>
              <View style={styles.optionText}>
                <AppText variant="bodyBold">{reading ?? label}</AppText>
                {caption ? (
                  <AppText variant="caption" tone="normal">
                    {caption}
                  </AppText>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

/** A decision that the file has settled, and that the user may still overrule. */
export function SettledQuestionRow({ question, onAnswer }: QuestionProps) {
  const { prompt, label, options } = useQuestionText(question);
  return (
    <SelectRow
      label={label}
      hint={prompt}
      options={options.map(({ reading, hint, ...option }) => ({
        ...option,
        description: reading ?? hint,
      }))}
      value={question.answer}
      onChange={answer => onAnswer(question, answer)}
    />
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { gap: SPACE.md },
  openCard: { borderColor: palette.action },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  option: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.control,
  },
  fullOption: { flexBasis: '100%' },
  selectedOption: { borderColor: palette.action, backgroundColor: palette.actionWash },
  optionText: { flex: 1 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.textQuiet,
  },
  selectedIndicator: { borderColor: palette.action, backgroundColor: palette.action },
}));
