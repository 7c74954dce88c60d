import { randomLcg, randomNormal } from 'd3-random';
import {
  createTimestamp,
  formatIsoDate,
  getDay,
  getWallClockMs,
  getWeekday,
  MS_PER_DAY,
  MS_PER_HOUR,
} from '../src/domain/time';
import type { Clock } from '../src/services/device';
import type { Seed, SeedEntry, SeedParameter } from './seed';

const DAY_COUNT = 365;
const WORKOUTS = ['Run', 'Run', 'Run', 'Bike', 'Bike', 'Swim', 'Gym'];
const WEIGHT_NOTES = ['After a late dinner', 'Hotel scale', 'Before breakfast', 'After a long run'];
const JOURNAL_LINES = [
  'Long walk by the river, then soup.',
  'Slow start, but the afternoon went well.',
  'Too much screen time. Early night.',
  'Cooked for friends and stayed up talking.',
  'Finished the book at last.',
];

const SAMPLE_PARAMETERS = [
  {
    name: 'Weight',
    unit: 'kg',
    decimals: 1,
    group: 'Body',
    tags: ['morning'],
    cards: [{ kind: 'miniChart', period: 'week' }],
  },
  {
    name: 'Water',
    unit: 'ml',
    decimals: 0,
    min: 0,
    aggregation: 'sum',
    group: 'Body',
    cards: [{ kind: 'aggregate', period: 'day' }],
    goals: [{ comparison: 'atLeast', target: 2000, period: 'day' }],
  },
  {
    name: 'Steps',
    decimals: 0,
    min: 0,
    aggregation: 'sum',
    group: 'Body',
    tags: ['sport'],
    cards: [{ kind: 'miniChart', period: 'week' }],
    goals: [{ comparison: 'atLeast', target: 8000, period: 'day' }],
  },
  {
    name: 'Sleep',
    duration: true,
    decimals: 0,
    group: 'Mind',
    tags: ['morning'],
    cards: [{ kind: 'miniChart', period: 'month' }],
  },
  {
    name: 'Vitamin D',
    type: 'boolean',
    group: 'Body',
    tags: ['morning'],
    cards: [{ kind: 'latest', period: 'day' }],
  },
  { name: 'Mood', type: 'rating', group: 'Mind', cards: [{ kind: 'miniChart', period: 'week' }] },
  {
    name: 'Workout',
    type: 'choice',
    options: ['Run', 'Bike', 'Swim', 'Gym'],
    group: 'Body',
    tags: ['sport'],
    cards: [{ kind: 'aggregate', period: 'month' }],
  },
  { name: 'Journal', type: 'text', group: 'Mind', cards: [{ kind: 'latest', period: 'week' }] },
] as const satisfies SeedParameter[];

type SampleName = (typeof SAMPLE_PARAMETERS)[number]['name'];

/** A deterministic year that ends now. Mood depends on sleep and workouts, for Insights to find. */
export function createSampleHistory(clock: Clock): Seed {
  const getRandom = randomLcg(0.42);
  const getNoise = randomNormal.source(getRandom)();
  const pickItem = <Item>(items: Item[]) => items[Math.floor(getRandom() * items.length)] as Item;
  const now = createTimestamp(clock.getNowMs(), clock);
  const firstDay = getDay(now, 0) - DAY_COUNT + 1;
  const entriesByName = new Map<string, SeedEntry[]>(
    SAMPLE_PARAMETERS.map(({ name }) => [name, []]),
  );

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const day = firstDay + dayIndex;
    const addEntry = (
      name: SampleName,
      probability: number,
      hour: number,
      value: SeedEntry[1],
      note?: string,
    ) => {
      const wallClockMs = day * MS_PER_DAY + (hour + getRandom() * 0.7) * MS_PER_HOUR;
      if (getRandom() < probability && wallClockMs <= getWallClockMs(now)) {
        entriesByName
          .get(name)
          ?.push([new Date(wallClockMs).toISOString().slice(0, 16), value, note]);
      }
    };
    const isWeekend = [0, 6].includes(getWeekday(day));
    const hasWorkout = getRandom() < (isWeekend ? 0.6 : 0.35);
    const sleepHours = (isWeekend ? 7.9 : 7.1) + getNoise() * 0.6;
    const weight =
      76.5 - (4 * dayIndex) / DAY_COUNT + Math.sin(dayIndex / 19) * 0.5 + getNoise() * 0.25;
    const mood = 3.2 + (hasWorkout ? 0.8 : 0) + (sleepHours - 7.3) * 0.5 + getNoise() * 0.7;

    addEntry('Sleep', 0.95, 6.7, Math.round(sleepHours * 12) * 300);
    addEntry(
      'Weight',
      0.9,
      7,
      Math.round(weight * 10) / 10,
      getRandom() < 0.07 ? pickItem(WEIGHT_NOTES) : undefined,
    );
    addEntry('Vitamin D', 0.9, 8, Number(getRandom() < 0.85));
    [8, 10, 12, 14, 16, 18, 20].forEach(hour =>
      addEntry('Water', 0.88, hour, pickItem([250, 250, 330, 500])),
    );
    addEntry('Workout', Number(hasWorkout), isWeekend ? 10 : 18, pickItem(WORKOUTS));
    addEntry(
      'Steps',
      0.97,
      21,
      Math.max(900, Math.round((hasWorkout ? 10_400 : 7000) + getNoise() * 1700)),
    );
    addEntry('Mood', 0.92, 21.3, Math.min(5, Math.max(1, Math.round(mood))));
    addEntry('Journal', 0.2, 22, pickItem(JOURNAL_LINES));
  }

  return {
    parameters: SAMPLE_PARAMETERS.map((parameter: SeedParameter) => ({
      ...parameter,
      entries: entriesByName.get(parameter.name),
      goals: parameter.goals?.map(goal => ({ ...goal, startDate: formatIsoDate(firstDay) })),
    })),
  };
}
