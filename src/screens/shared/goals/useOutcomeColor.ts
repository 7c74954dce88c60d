import { usePalette, useReadableColor } from '../../../context/theme';
import type { GoalOutcome } from '../../../domain/goals';

/** Gold for a met goal, and otherwise the parameter's own colour. */
export function useOutcomeColor(outcome: GoalOutcome, parameterColor: string): string {
  const palette = usePalette();
  const readableColor = useReadableColor(parameterColor);
  return outcome === 'met' ? palette.gold : readableColor;
}
