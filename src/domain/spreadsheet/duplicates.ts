import type { EntryRecord, EntryValue } from '../../types';
import { scaleValue } from '../decimal';
import { getNameKey } from '../text';
import { getDay, getWallClockMs, MS_PER_DAY } from '../time';
import type { PlannedEntry } from './types';

type EntryTime = Pick<EntryRecord, 'instantMs' | 'offsetMinutes' | 'dateOnly'>;

function createKey(timeMs: number, { numValue, textValue }: EntryValue): string {
  // A spreadsheet program drops the milliseconds when it saves an export again.
  const seconds = Math.floor(timeMs / 1000);
  const text = textValue?.replace(/\r\n?/g, '\n') ?? '';
  return `${seconds} ${numValue === null ? getNameKey(text) : scaleValue(numValue)}`;
}

function getLocalMs(time: EntryTime): number {
  return time.dateOnly ? getDay(time, 0) * MS_PER_DAY : getWallClockMs(time);
}

/**
 * Matches planned entries with the stored entries of one parameter, each of which matches once.
 * A time without an offset is compared by wall clock, so a change of the device's zone between two
 * imports doubles nothing.
 */
export function createDuplicateMatcher() {
  type Candidates = Map<string, { isMatched: boolean }[]>;
  const byInstant: Candidates = new Map();
  const byWallClock: Candidates = new Map();

  return {
    addStoredEntry(stored: EntryRecord): void {
      const candidate = { isMatched: false };
      const addCandidate = (candidates: Candidates, key: string) => {
        const sameCandidates = candidates.get(key) ?? [];
        sameCandidates.push(candidate);
        candidates.set(key, sameCandidates);
      };
      addCandidate(byInstant, createKey(stored.instantMs, stored));
      addCandidate(byWallClock, createKey(getLocalMs(stored), stored));
    },

    /** Whether a stored entry that has not matched yet equals `entry` in time and value. */
    matchEntry(entry: PlannedEntry): boolean {
      const candidates = entry.time.isAbsolute
        ? byInstant.get(createKey(entry.time.instantMs, entry))
        : byWallClock.get(createKey(getLocalMs(entry.time), entry));
      let candidate = candidates?.pop();
      while (candidate?.isMatched) {
        candidate = candidates?.pop();
      }
      if (candidate) {
        candidate.isMatched = true;
      }
      return candidate !== undefined;
    },
  };
}
