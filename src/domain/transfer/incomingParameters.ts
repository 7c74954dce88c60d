import type { Parameter } from '../../types';
import { countAvailableSlots } from '../entitlement';
import { getNameKey, TEXT_LIMITS, truncateText } from '../text';
import type { ImportResult } from './importResult';

type Resolution = Pick<ImportResult, 'archivedNames' | 'renames'> & { parameters: Parameter[] };

/** The first of "Weight (2)", "Weight (3)" … whose key is not in `takenKeys`. */
export function addNameSuffix(
  name: string,
  takenKeys: ReadonlySet<string>,
  firstNumber = 2,
): string {
  for (let number = firstNumber; ; number++) {
    const suffix = ` (${number})`;
    const stem = truncateText(name, TEXT_LIMITS.parameterName - suffix.length).trimEnd();
    if (!takenKeys.has(getNameKey(stem + suffix))) {
      return stem + suffix;
    }
  }
}

/**
 * Applies the name suffix and the free limit to the parameters that an import will write, and
 * returns them in the same order. One that has a local parameter's id replaces it.
 */
export function resolveIncomingParameters(
  localParameters: readonly Parameter[],
  incomingParameters: readonly Parameter[],
  isPro: boolean,
): Resolution {
  const incomingIds = new Set(incomingParameters.map(({ id }) => id));
  const activeLocalIds = new Set(
    localParameters.filter(({ archived }) => !archived).map(({ id }) => id),
  );
  const unchanged = localParameters.filter(({ id }) => !incomingIds.has(id));
  const slotHolders = incomingParameters.filter(({ id }) => activeLocalIds.has(id));
  let slotCount = countAvailableSlots([...unchanged, ...slotHolders], isPro);

  const usedKeys = new Set(unchanged.map(({ name }) => getNameKey(name)));
  // A suffix must not take the name of a later incoming parameter either.
  const reservedKeys = new Set([
    ...usedKeys,
    ...incomingParameters.map(({ name }) => getNameKey(name)),
  ]);

  const occurrenceCounts = new Map<string, number>();
  const resolution: Resolution = { parameters: [], archivedNames: [], renames: [] };
  for (const parameter of incomingParameters) {
    let { name, archived } = parameter;
    if (usedKeys.has(getNameKey(name))) {
      const occurrenceCount = (occurrenceCounts.get(name) ?? 1) + 1;
      occurrenceCounts.set(name, occurrenceCount);
      name = addNameSuffix(name, reservedKeys, occurrenceCount);
      resolution.renames.push({ oldName: parameter.name, newName: name });
    }
    usedKeys.add(getNameKey(name));
    reservedKeys.add(getNameKey(name));

    const needsSlot = !archived && !activeLocalIds.has(parameter.id);
    if (needsSlot && slotCount === 0) {
      archived = true;
      resolution.archivedNames.push(name);
    } else if (needsSlot) {
      slotCount -= 1;
    }
    resolution.parameters.push({ ...parameter, name, archived });
  }
  return resolution;
}
