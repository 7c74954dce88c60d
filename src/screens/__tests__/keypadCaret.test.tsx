import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../test-utils/renderApp';

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

function reportCaret(index) {
  fireEvent(screen.getByLabelText('Value'), 'selectionChange', {
    nativeEvent: { selection: { start: index, end: index } },
  });
}

let clock;
beforeEach(async () => {
  ({ clock } = (
    await renderApp({ parameters: [{ name: 'Weight' }], now: '2027-01-21T12:00:00Z' })
  ).services);
  fireEvent.press(await screen.findByRole('button', { name: 'Still to log: Weight' }));
  await screen.findByLabelText('Value');
  pressButton('1');
  pressButton('2');
});

test('a late report of the previous caret does not reorder digits', () => {
  reportCaret(1);
  pressButton('3');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('123');
});

test('a caret that the user moves receives the next digit', () => {
  clock.setNow('2027-01-21T12:00:01Z');
  reportCaret(1);
  pressButton('3');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('132');
});
