import type { Parameter } from '../../types';
import { MAX_UNIT_LENGTH } from '../parameterDraft';
import { getNameKey, sanitizeText, TEXT_LIMITS, truncateText } from '../text';
import { addNameSuffix } from '../transfer/incomingParameters';
import { validateName, validateOptionalText } from '../validation';
import { getUnitKey } from './headers';
import type { LayoutContext } from './layout/layout';
import type {
  ColumnPlan,
  ColumnTarget,
  ImportChoices,
  NewParameterTarget,
  SheetColumn,
} from './types';
import { findColumnUnit } from './values/numberReader';
import { getValueKind, inferValueKind, isReadableAs } from './values/valueKind';

interface TargetContext extends Pick<LayoutContext, 'getUntitledName'> {
  parameters: readonly Parameter[];
}

export interface ColumnAssignment extends Pick<
  ColumnPlan,
  'target' | 'includedTarget' | 'suggestion'
> {
  column: SheetColumn;
}

function normalizeName(name: string): string {
  return truncateText(sanitizeText(name), TEXT_LIMITS.parameterName).trimEnd();
}

/** Pounds must not join kilograms, nor words a number, merely because the names are equal. */
function isCompatible(
  parameter: Parameter,
  column: SheetColumn,
  { kind, unit }: Pick<NewParameterTarget, 'kind' | 'unit'>,
): boolean {
  const parameterKind = getValueKind(parameter);
  const hasOtherUnit = unit && parameter.unit && getUnitKey(unit) !== getUnitKey(parameter.unit);
  return !hasOtherUnit && (parameterKind === kind || isReadableAs(parameterKind, column));
}

/**
 * Finds the stored parameter that `column` belongs to, and a free name for a new one. Both follow
 * the same sequence of names, so a second import finds the parameter that the first one created.
 */
function proposeParameter(
  column: SheetColumn,
  claimedKeys: ReadonlySet<string>,
  { parameters, getUntitledName }: TargetContext,
): { match: Parameter | undefined; suggestion: NewParameterTarget } {
  const format = { kind: inferValueKind(column), unit: findColumnUnit(column) };
  const baseName = normalizeName(column.name) || getUntitledName(column.index + 1);
  const findParameter = (name: string) =>
    parameters.find(parameter => getNameKey(parameter.name) === getNameKey(name));

  const takenNames: string[] = [];
  let name = baseName;
  while (claimedKeys.has(getNameKey(name)) || findParameter(name)) {
    takenNames.push(name);
    name =
      takenNames.length === 1 && format.unit
        ? normalizeName(`${baseName} (${format.unit})`)
        : addNameSuffix(baseName, new Set(takenNames.map(getNameKey)));
  }
  const match = [normalizeName(column.title), ...takenNames]
    .filter(takenName => !claimedKeys.has(getNameKey(takenName)))
    .map(findParameter)
    .find(parameter => parameter && isCompatible(parameter, column, format));
  return { match, suggestion: { role: 'new', name, ...format } };
}

/** Gives each column the target that the user chose, or else its default. */
export function assignTargets(
  columns: readonly SheetColumn[],
  chosenTargets: ImportChoices['targets'],
  context: TargetContext,
): ColumnAssignment[] {
  const claimedKeys = new Set<string>();
  for (const column of columns) {
    const target = chosenTargets[column.key];
    if (target?.role === 'new') {
      claimedKeys.add(getNameKey(target.name));
    }
  }
  // In a diary, the notes are the values.
  const hasValueColumn = columns.some(column => column.defaultRole === 'value');

  return columns.map(column => {
    const { match, suggestion } = proposeParameter(column, claimedKeys, context);
    const isNote = column.defaultRole === 'note' && hasValueColumn;
    const parameterTarget: ColumnTarget = match
      ? { role: 'existing', parameterId: match.id }
      : suggestion;
    const includedTarget: ColumnTarget = isNote ? { role: 'note' } : parameterTarget;
    const defaultTarget: ColumnTarget =
      column.defaultRole === 'ignored' ? { role: 'ignored' } : includedTarget;
    // The name stays claimed under any choice, so that the other columns keep theirs.
    claimedKeys.add(getNameKey((match ?? suggestion).name));
    return {
      column,
      suggestion,
      includedTarget,
      target: chosenTargets[column.key] ?? defaultTarget,
    };
  });
}

/** Returns a target that the user has edited, sanitized. */
export function validateNewTarget(
  target: NewParameterTarget,
  otherNames: string[],
): NewParameterTarget {
  return {
    ...target,
    name: validateName(target.name, TEXT_LIMITS.parameterName, otherNames),
    unit:
      target.kind === 'number' ? validateOptionalText(target.unit, MAX_UNIT_LENGTH, 'unit') : null,
  };
}
