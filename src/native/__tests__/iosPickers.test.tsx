import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderAppWithServices } from '../../test-utils/renderApp';
import { createTestContext } from '../../test-utils/testContext';
import { iosPickers } from '../pickers/iosPickers';

jest.mock('../device', () => ({ nativeClock: { getOffsetMinutes: () => 60 } }));

/** Launches the app with a widget's link and selects yesterday in the Entry sheet's date picker. */
async function selectYesterday() {
  const { services } = await createTestContext({ parameters: [{ name: 'Weight' }] });
  Linking.getInitialURL.mockResolvedValue('daynotch://parameters/weight/entry');
  renderAppWithServices({ ...services, pickers: iosPickers });
  fireEvent.press(await screen.findByRole('button', { name: 'Date: Today' }));
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, 'valueChange', {}, new Date('2027-01-20T12:00:00+01:00'));
}

test('Done applies the selected date', async () => {
  await selectYesterday();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(await screen.findByRole('button', { name: 'Date: Yesterday' })).toBeOnTheScreen();
});

test('Close discards the selected date', async () => {
  await selectYesterday();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
});
