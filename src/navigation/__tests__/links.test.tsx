import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../../test-utils/renderApp';

function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url: `daynotch://${path}` }));
}

beforeEach(async () => {
  await renderApp({ parameters: [{ name: 'Journal', type: 'text' }, { name: 'Water' }] });
  await openLink('parameters/journal/entry');
  fireEvent.changeText(await screen.findByLabelText('Value'), 'A long day');
});

test('a link to another Entry sheet keeps the text of the open one', async () => {
  await openLink('parameters/water/entry');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByDisplayValue('A long day')).toBeOnTheScreen();
});

test('a link to the open Entry sheet opens no second one', async () => {
  await openLink('parameters/journal/entry');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('A long day');
});
