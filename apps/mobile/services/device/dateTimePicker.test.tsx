import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Returns the options that the native picker received. */
function renderPicker(onChange = jest.fn(), onClose = jest.fn()) {
  const props = { mode: 'time', value: new Date(0), onChange, onClose };
  render(<dateTimePicker.Picker {...props} />);
  const nativeFunction = Platform.OS === 'android' ? DateTimePickerAndroid.open : NativePicker;
  return jest.mocked(nativeFunction).mock.lastCall[0];
}

it("opens in Bogotá's time zone", () => {
  expect(renderPicker().timeZoneName).toBe('America/Bogota');
});

it('reports the selected instant', () => {
  const onChange = jest.fn();
  const selectedValue = new Date('2030-01-11T22:00:00-05:00');

  renderPicker(onChange).onValueChange({}, selectedValue);

  expect(onChange).toHaveBeenCalledWith(selectedValue);
});

// The iOS spinner has no dialog to close.
if (Platform.OS === 'android') {
  it.each(['onDismiss', 'onError'])('closes without a change after %s', (callbackName) => {
    const onChange = jest.fn();
    const onClose = jest.fn();

    renderPicker(onChange, onClose)[callbackName]();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
}
