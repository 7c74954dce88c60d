import { readFileSync } from 'node:fs';
import { publishWidgetSnapshot } from '../../actions/widgets/publishSnapshot';
import { createTestContext } from '../../test-utils/testContext';

const JSON_TYPES = { String: 'string', Double: 'number', Long: 'number', Date: 'number' };

const READERS = [
  {
    language: 'Kotlin',
    filePath: 'android/app/src/main/java/app/daynotch/widget/WidgetSnapshot.kt',
    fieldPattern: /json\.(?:get|opt)(?<nativeType>\w+)\("(?<key>\w+)"/g,
  },
  {
    language: 'Swift',
    filePath: 'ios/DaynotchWidgets/WidgetSnapshot.swift',
    fieldPattern: /(?:let|var) (?<key>\w+): (?<nativeType>\S+)/g,
  },
];

/** One part of a published snapshot for each native type. */
async function createSamples() {
  const context = await createTestContext({
    isPro: true,
    parameters: [{ name: 'Steps', widgets: ['todayTotal'], entries: [['2027-01-21T09:00', 900]] }],
  });
  await publishWidgetSnapshot(context);
  const { snapshot } = context.devTools.widgets.getState();
  const [setup] = snapshot.setups;
  return {
    WidgetSnapshot: snapshot,
    WidgetSetup: setup,
    WidgetReading: setup.current,
    WidgetColumn: setup.columns.at(-1),
    WidgetFill: setup.columns.at(-1).fill,
  };
}

describe.each(READERS)('the $language reader', ({ filePath, fieldPattern }) => {
  const declarations = readFileSync(filePath, 'utf8').matchAll(/^(?:class|struct) (\w+)(.*?)^}/gms);

  test.each([...declarations].map(([, typeName, body]) => ({ typeName, body })))(
    'finds each field of $typeName in the snapshot, with its type',
    async ({ typeName, body }) => {
      const sample = (await createSamples())[typeName];
      const fields = [...body.matchAll(fieldPattern)].map(match => match.groups);
      expect(fields).not.toHaveLength(0);
      expect(fields.map(({ key }) => [key, typeof sample[key]])).toEqual(
        fields.map(({ key, nativeType }) => [key, JSON_TYPES[nativeType] ?? 'object']),
      );
    },
  );
});
