import { parseIsoDate } from '../../domain/time';
import { createTestClock } from '../../test-utils/testClock';
import { createDateOptions, createTimeOptions } from '../pickers/pickerOptions';

const day = parseIsoDate('2027-01-21');

describe.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('the date picker in %s', (timeZone, offset) => {
  const zone = createTestClock('2027-01-21T12:00:00Z', timeZone);

  test('opens on the given day', () => {
    const { value } = createDateOptions({ day, onChange: jest.fn() }, zone);
    expect(value).toEqual(new Date(`2027-01-21T12:00${offset}`));
  });

  test.each(['00:00', '23:59'])('reports the local day of an instant at %s', time => {
    const onChange = jest.fn();
    const { onValueChange } = createDateOptions({ day, onChange }, zone);
    onValueChange({}, new Date(`2027-01-20T${time}${offset}`));
    expect(onChange).toHaveBeenCalledWith(day - 1);
  });
});

test.each([0, 150, 1439])('the time picker round-trips minute %i', minuteOfDay => {
  const onChange = jest.fn();
  const { value, onValueChange } = createTimeOptions({ minuteOfDay, onChange });
  onValueChange({}, value);
  expect(onChange).toHaveBeenCalledWith(minuteOfDay);
});

test('midnight is not the timestamp 0, which the iOS picker ignores', () => {
  expect(createTimeOptions({ minuteOfDay: 0, onChange: jest.fn() }).value.getTime()).not.toBe(0);
});
