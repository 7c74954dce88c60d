import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/formatter';
import { SECONDS_PER_HOUR } from '../../domain/duration';
import type { Answer, Question, QuestionOption, Reading } from '../../domain/spreadsheet/questions';

interface OptionText {
  value: Answer;
  label: string;
  /** What the question's example means under this option. */
  reading: string | undefined;
  hint: string | undefined;
}

export function useQuestionText({ topic, columnTitle = '', example = '', options }: Question) {
  const { t } = useTranslation();
  const { formatDay, formatForInput, formatNumber, formatTime } = useFormatter();

  /** Spelled out, because "19:59" is the very thing in question. */
  function formatSeconds(totalSeconds: number): string {
    const parts = [
      ['hours', Math.floor(totalSeconds / SECONDS_PER_HOUR)],
      ['minutes', Math.floor(totalSeconds / 60) % 60],
      ['seconds', totalSeconds % 60],
    ] as const;
    return parts
      .filter(([unit, value]) => value > 0 || (unit === 'seconds' && totalSeconds === 0))
      .map(([unit, value]) =>
        t(`spreadsheet.durationParts.${unit}`, { value: formatNumber(value) }),
      )
      .join(' ');
  }

  function formatReading({ type, value }: Reading): string {
    switch (type) {
      case 'day':
        return formatDay(value, 'dayMonthYear');
      case 'number':
        return formatForInput(value, false);
      case 'duration':
        return formatSeconds(value);
      case 'time':
        return formatTime(value);
    }
  }

  function describeOption(option: QuestionOption): OptionText {
    const { value } = option;
    const hasHint = value === 'loop' || value === 'otherSource' || value === 'measure';
    return {
      value,
      label:
        typeof value === 'number' ? (option.columnTitle ?? '') : t(`spreadsheet.answers.${value}`),
      reading: option.reading && formatReading(option.reading),
      hint: hasHint ? t(`spreadsheet.answerHints.${value}`) : undefined,
    };
  }

  return {
    prompt: t(`spreadsheet.questions.${topic}.prompt`, { columnTitle, example }),
    label: t(`spreadsheet.questions.${topic}.label`, { columnTitle }),
    options: options.map(describeOption),
  };
}
