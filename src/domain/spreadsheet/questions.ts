import type { DateOrder } from './cells/dateCell';
import type { DurationUnit } from './cells/durationCell';
import type { MarkRole } from './cells/numberCell';

/** A number is the index of a column. */
export type Answer =
  | DateOrder
  | MarkRole
  | DurationUnit
  | ('timeOfDay' | 'measure')
  | ('loop' | 'otherSource')
  | ('columnPerMeasure' | 'rowPerEntry')
  | ('dateAbove' | 'omit')
  | number;

export type Answers = Readonly<Record<string, Answer>>;

/** `value` is a day number, a plain number, seconds or a minute of the day. */
export interface Reading {
  type: 'day' | 'number' | 'duration' | 'time';
  value: number;
}

export interface QuestionOption<Value extends Answer = Answer> {
  value: Value;
  /** The header of the column that a numeric `value` stands for. */
  columnTitle?: string;
  /** What the question's `example` means under this option. */
  reading?: Reading;
}

/** A decision about how the file is read, which the user can or must make. */
export interface Question<Value extends Answer = Answer> {
  id: string;
  topic:
    | 'source'
    | 'shape'
    | 'dateColumn'
    | 'dateOrder'
    | 'blankDates'
    | 'timeRole'
    | 'comma'
    | 'point'
    | 'durationUnit';
  columnTitle?: string;
  example?: string;
  options: QuestionOption<Value>[];
  /** `null` when the file cannot settle the question. The import then waits for an answer. */
  inferredAnswer: Value | null;
  answer: Value | null;
}

export interface Questionnaire {
  /** In the order in which they were asked. */
  questions: Question[];
  /** Records `question` and returns its answer, or its first option while it has none. */
  resolveQuestion<Value extends Answer>(question: Omit<Question<Value>, 'answer'>): Value;
}

export function createQuestionnaire(answers: Answers): Questionnaire {
  const questions: Question[] = [];
  return {
    questions,
    resolveQuestion(question) {
      const [firstOption] = question.options;
      if (!firstOption) {
        throw new RangeError(`Question ${question.id} has no options`);
      }
      const chosenOption = question.options.find(option => option.value === answers[question.id]);
      const answer = chosenOption?.value ?? question.inferredAnswer;
      if (question.options.length > 1 && !questions.some(({ id }) => id === question.id)) {
        questions.push({ ...question, answer });
      }
      return answer ?? firstOption.value;
    },
  };
}

export function listOpenQuestions(questions: readonly Question[]): Question[] {
  return questions.filter(question => question.answer === null);
}
