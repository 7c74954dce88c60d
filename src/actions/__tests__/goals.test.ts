import { createTestContext } from '../../test-utils/testContext';
import { exportBackupText, importBackupText } from '../../test-utils/transfer';
import { loadCatalog } from '../catalog';
import { deleteAllData } from '../deleteAllData';
import { addEntries } from '../entries';
import { loadRunningGoals } from '../goalProgress';
import { saveGoal } from '../goals';

const DRAFT = {
  parameterId: 'steps',
  comparison: 'atLeast',
  target: 8000,
  period: 'day',
  startDate: '2027-01-21',
  endDate: null,
  active: true,
};
const parameters = [{ name: 'Steps' }, { name: 'Journal', type: 'text' }];

test.each([
  [{ target: 0 }, 'targetNotPositive'],
  [{ endDate: '2027-01-20' }, 'endBeforeStart'],
  [{ parameterId: 'journal' }, 'goalUnsupported'],
  [{ parameterId: 'unknown' }, 'recordMissing'],
])('a draft with %j is rejected as %s', async (fields, code) => {
  const context = await createTestContext({ parameters, isPro: true });
  await expect(saveGoal(context, { ...DRAFT, ...fields })).rejects.toMatchObject({
    violation: { code },
  });
});

test('a free user cannot save a goal', async () => {
  const context = await createTestContext({ parameters });
  await expect(saveGoal(context, DRAFT)).rejects.toMatchObject({
    violation: { code: 'proRequired' },
  });
});

describe('a goal of at most 0', () => {
  async function createContextWithValue(value) {
    const context = await createTestContext({ parameters, isPro: true });
    await saveGoal(context, { ...DRAFT, comparison: 'atMost', target: 0 });
    await addEntries(context, [{ parameterId: 'steps', value }]);
    return context;
  }

  const readGoals = ({ store, services }) =>
    store.read(async db => loadRunningGoals(db, await loadCatalog(db, services.clock)));

  test('stays met through export, Delete all and import', async () => {
    const context = await createContextWithValue(0);
    const backupText = await exportBackupText(context);
    await deleteAllData(context);
    await importBackupText(context, backupText);
    expect(await readGoals(context)).toMatchObject([{ progress: { outcome: 'met', ratio: 1 } }]);
  });

  test('is missed by a 1', async () => {
    const context = await createContextWithValue(1);
    expect(await readGoals(context)).toMatchObject([{ progress: { outcome: 'missed', ratio: 1 } }]);
  });
});
