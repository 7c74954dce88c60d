import { useState } from 'react';
import { useCatalog } from '../../../context/catalog';
import { useFormatter } from '../../../context/formatter';
import { getTargetKind, getTypedTarget } from '../../../domain/goalTarget';
import { getPeriodRange } from '../../../domain/periods';
import { parseIsoDate } from '../../../domain/time';
import type { DayNumber, Goal, Parameter } from '../../../types';

export interface GoalForm extends Pick<Goal, 'comparison' | 'period' | 'active'> {
  parameter: Parameter;
  targetText: string;
  startDay: DayNumber;
  endDay: DayNumber | null;
}

/** The fields of `goal`, or of a new goal, with the user's changes applied. */
export function useGoalForm(parameter: Parameter, goal: Goal | undefined) {
  const { today, settings } = useCatalog();
  const { formatForInput } = useFormatter();
  const [changes, setChanges] = useState<Partial<GoalForm>>({});
  const isDuration = getTargetKind(parameter) === 'duration';
  // A new goal starts with its period, so that the entries of the current week or month count.
  const currentPeriod = getPeriodRange(today, changes.period ?? 'day', settings.weekStart);
  const initialForm: GoalForm = {
    parameter,
    comparison: goal?.comparison ?? 'atLeast',
    period: goal?.period ?? 'day',
    active: goal?.active ?? true,
    targetText: goal ? formatForInput(getTypedTarget(goal.target, parameter), isDuration) : '',
    startDay: goal ? parseIsoDate(goal.startDate) : currentPeriod.startDay,
    endDay: goal?.endDate ? parseIsoDate(goal.endDate) : null,
  };
  const form = { ...initialForm, ...changes };
  return {
    form,
    hasTypedText: form.targetText !== initialForm.targetText,
    updateForm: (newChanges: Partial<GoalForm>) =>
      setChanges(previous => ({ ...previous, ...newChanges })),
  };
}
