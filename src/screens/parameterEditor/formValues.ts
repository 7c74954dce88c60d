import type { ParameterInput } from '../../actions/parameters';
import type { NumberMarks } from '../../domain/numberInput';
import { createParameterDraft, type ParameterDraft, parseBound } from '../../domain/parameterDraft';
import type { ValueType } from '../../domain/parameterTypes';
import type { Formatter } from '../../i18n/formatter';

interface OptionValue {
  key: number;
  /** The name that entries have; `null` for an option that was never saved. */
  storedName: string | null;
  name: string;
}

export interface FormValues extends Omit<ParameterDraft, 'unit' | 'min' | 'max' | 'options'> {
  unit: string;
  min: string;
  max: string;
  options: OptionValue[];
  tagIds: string[];
}

export interface FormSectionProps {
  values: FormValues;
  onChange(changes: Partial<FormValues>): void;
}

const BLANK_OPTIONS = [0, 1].map(key => ({ key, storedName: null, name: '' }));

export function createFormValues(
  draft: ParameterDraft,
  formatter: Formatter,
  tagIds: string[] = [],
): FormValues {
  const { name, type, duration, decimals, aggregation, color, groupId } = draft;
  const formatBound = (bound: number | null) =>
    bound === null ? '' : formatter.formatForInput(bound, duration);
  return {
    name,
    type,
    duration,
    decimals,
    aggregation,
    color,
    groupId,
    tagIds,
    unit: draft.unit ?? '',
    min: formatBound(draft.min),
    max: formatBound(draft.max),
    options:
      draft.options?.map((option, key) => ({ key, storedName: option, name: option })) ??
      BLANK_OPTIONS,
  };
}

/** Resets the fields whose meaning depends on the type. */
export function getTypeChanges(
  { name, color }: FormValues,
  selection: ValueType,
): Partial<FormValues> {
  const { aggregation, decimals } = createParameterDraft({ name, color, ...selection });
  return { ...selection, aggregation, decimals, min: '', max: '' };
}

/** Throws a `ValidationError` for a bound that cannot be parsed. */
export function parseFormValues(
  { options, ...values }: FormValues,
  marks: NumberMarks,
): ParameterInput {
  return {
    ...values,
    min: parseBound(values.min, 'min', values.duration, marks),
    max: parseBound(values.max, 'max', values.duration, marks),
    options: options.map(option => option.name),
    optionRenames: options.flatMap(({ storedName, name }) =>
      storedName === null ? [] : { oldName: storedName, newName: name },
    ),
  };
}
