import { render } from '@testing-library/react-native';

import { lightTheme } from '../constants/theme';
import NativeDateTimePicker from './NativeDateTimePicker';

// The iOS component and the Android dialog take the same props.
const mockShowPicker = jest.fn(() => null);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => mockShowPicker(props),
  DateTimePickerAndroid: { open: (props) => mockShowPicker(props), dismiss: jest.fn() },
}));

function renderPicker(props) {
  render(<NativeDateTimePicker theme={lightTheme} {...props} />);
  const [nativeProps] = mockShowPicker.mock.lastCall;
  return nativeProps;
}

describe('NativeDateTimePicker', () => {
  test('passes bounds that include the whole local day', () => {
    const nativeProps = renderPicker({
      mode: 'date',
      value: '2027-01-19',
      min: '2027-01-19',
      max: '2027-01-19',
    });

    expect(nativeProps).toMatchObject({
      minimumDate: new Date(2027, 0, 19),
      value: new Date(2027, 0, 19, 12),
      maximumDate: new Date(2027, 0, 19, 23, 59),
    });
  });

  test.each([
    ['date', '2027-01-19', '2027-01-31'],
    ['time', '09:00', '23:30'],
  ])('reports the selected local %s', (mode, value, expected) => {
    const onChange = jest.fn();
    renderPicker({ mode, value, onChange }).onValueChange({}, new Date(2027, 0, 31, 23, 30));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});
