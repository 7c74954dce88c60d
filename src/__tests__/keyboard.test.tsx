import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { renderApp } from '../test-utils/renderApp';

const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(name) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: KEYBOARD_HEIGHT } }));
}

/** Returns the host view that positions the sheet's panel. */
async function openSheetOverKeyboard() {
  await renderApp({ parameters: [{ name: 'Journal', type: 'text' }] });
  const [logButton] = await screen.findAllByLabelText('Log Journal');
  emitKeyboardEvent('keyboardDidShow');
  fireEvent.press(logButton);
  let frame = (await screen.findByLabelText('Journal')).parent;
  while (typeof frame.type !== 'string') {
    frame = frame.parent;
  }
  return frame;
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('a sheet stays above a keyboard that was open before it', async () => {
  expect(await openSheetOverKeyboard()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('a sheet returns to the bottom edge when the keyboard closes', async () => {
  const frame = await openSheetOverKeyboard();
  emitKeyboardEvent('keyboardDidHide');
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

test('a sheet dismisses the keyboard of the field that it covers', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openSheetOverKeyboard();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
