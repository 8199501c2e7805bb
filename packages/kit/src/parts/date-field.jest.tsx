import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './date-field';

function pick(date) {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date);
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ onValueChange }) => onValueChange({}, date));
  fireEvent.press(screen.getByRole('button', { name: /^When:/ }));
}

it('gives the calendar day that was picked, however late in the day', () => {
  const onChange = jest.fn();
  render(<DateField label="When" value="2020-01-02" onChange={onChange} />);
  pick(new Date(2021, 4, 6, 23, 59));
  expect(onChange).toHaveBeenLastCalledWith('2021-05-06');
});

it('gives an instant when the time matters', () => {
  const onChange = jest.fn();
  render(<DateField mode="datetime" label="When" value="2020-01-02T10:00:00.000Z" onChange={onChange} />);
  pick(new Date('2021-05-06T07:08:00Z'));
  expect(onChange).toHaveBeenLastCalledWith('2021-05-06T07:08:00.000Z');
});

it('can be emptied when optional', () => {
  const onChange = jest.fn();
  render(<DateField optional label="When" value="2020-01-02" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear When' }));
  expect(onChange).toHaveBeenCalledWith(null);
});
