import type { TFunction } from 'i18next';
import { FileError, type FileProblem } from '../domain/transfer/fileError';
import { ValidationError, type Violation } from '../domain/validation';
import type { NumberFormatter } from './numberFormat';

// The phone's SQLite driver reports errors as text without a code.
const STORAGE_FULL_MESSAGE = /disk is full|no space left/i;

export function createErrorFormatter(numbers: NumberFormatter, t: TFunction) {
  function formatViolation(violation: Violation): string {
    if (violation.code !== 'outOfRange') {
      return t(`violations.${violation.code}`, { replace: violation });
    }
    const [min, max] = [violation.min, violation.max].map(bound =>
      bound === null ? null : numbers.formatQuantity(bound, violation.duration),
    );
    if (min && max) {
      return t('violations.outOfRange.between', { min, max });
    }
    return min
      ? t('violations.outOfRange.atLeast', { min })
      : t('violations.outOfRange.atMost', { max });
  }

  function formatFileProblem(problem: FileProblem): string {
    if (problem.code !== 'invalidRecord') {
      return t(`backup.problems.${problem.code}`, { replace: problem });
    }
    const { kind, index, fault, field } = problem;
    const record = t(`backup.recordKinds.${kind}`, { number: numbers.formatNumber(index + 1) });
    return t(`backup.recordFaults.${fault}`, { record, field });
  }

  /** The message for anything that an action throws. Logs an `error` whose message names no cause. */
  function formatError(error: unknown): string {
    if (error instanceof ValidationError) {
      return formatViolation(error.violation);
    }
    if (error instanceof FileError) {
      return t('backup.problemMessage', { cause: formatFileProblem(error.problem) });
    }
    if (STORAGE_FULL_MESSAGE.test(String(error))) {
      return t('common.storageFull');
    }
    console.warn('An action failed', error);
    return t('common.writeFailed');
  }

  return { formatError };
}
