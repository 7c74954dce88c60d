import type { Checkpoint } from '../checkpoint';
import type { Questionnaire } from '../questions';
import type { Adjustment, ProblemCause } from '../types';

type CellReading =
  | { value: number | string; adjustment?: Adjustment['type'] | false; decimals?: number }
  | { cause: ProblemCause };

/** Returns `null` for a cell that holds no value. */
export type CellReader = (text: string) => CellReading | null;

export interface ReaderContext {
  questionnaire: Questionnaire;
  checkpoint: Checkpoint;
}
