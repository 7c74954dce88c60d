import { act, fireEvent, screen } from '@testing-library/react-native';
import * as detailActions from '../../actions/parameterDetail';
import { listEntries } from '../../db/entries';
import { parseIsoDate } from '../../domain/time';
import { renderApp } from '../../test-utils/renderApp';

/** Runs `interact` while the store is busy, so that the screen still holds its previous data. */
async function runWhileStoreIsBusy(store, interact) {
  let releaseStore;
  const release = new Promise(resolve => (releaseStore = resolve));
  store.read(() => release);
  interact();
  await act(async () => releaseStore());
}

test('a tap directly after switching the day logs on the new day', async () => {
  const { store } = await renderApp({ parameters: [{ name: 'Mood', type: 'rating', cards: [] }] });
  fireEvent.press(screen.getByRole('tab', { name: 'Log' }));
  await screen.findByLabelText('Log Mood: 4 of 5');
  await runWhileStoreIsBusy(store, () => {
    fireEvent.press(screen.getByLabelText('Previous day'));
    fireEvent.press(screen.getByLabelText('Log Mood: 4 of 5'));
  });
  await screen.findByText('1 of 1 logged');
  expect(await store.read(db => listEntries(db, 'mood', { limit: 2 }))).toMatchObject([
    { day: parseIsoDate('2027-01-20') },
  ]);
});

test('a CSV exported directly after narrowing the report has the new range', async () => {
  const entries = [
    ['2027-01-02T07:00', 74],
    ['2027-01-20T07:00', 72],
  ];
  const { store, services } = await renderApp({ parameters: [{ name: 'Weight', entries }] });
  fireEvent.press(screen.getByRole('tab', { name: 'Charts' }));
  fireEvent.press(await screen.findByText('Report'));
  await screen.findByLabelText('Export CSV');
  await runWhileStoreIsBusy(store, () => {
    fireEvent.press(screen.getByRole('radio', { name: /7 days/ }));
    fireEvent.press(screen.getByLabelText('Export CSV'));
  });
  await screen.findByText(/\.csv$/);
  const [csv] = services.files.temporaryFiles.values();
  expect(csv.match(/2027-01-\d\d/g)).toEqual(['2027-01-20']);
});

test('Detail shows no median of the previous period while the new one loads', async () => {
  const entries = [
    ['2026-12-01T07:00', 80],
    ['2026-12-02T07:00', 82],
    ['2027-01-01T07:00', 70],
    ['2027-01-02T07:00', 72],
  ];
  const cards = [{ kind: 'aggregate', period: 'month' }];
  await renderApp({ parameters: [{ name: 'Weight', entries, cards }] });
  fireEvent.press(await screen.findByText(/^This month/));
  await screen.findByLabelText('Median: 71');
  jest.spyOn(detailActions, 'loadExtendedStatistics').mockReturnValueOnce(new Promise(() => {}));
  fireEvent.press(screen.getByLabelText('Previous month'));
  await screen.findByLabelText('Max: 82');
  expect(screen.getByLabelText('Median: …')).toBeOnTheScreen();
});
