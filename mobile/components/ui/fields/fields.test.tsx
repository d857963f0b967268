import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { renderInApp } from '@/test/render';
import { CodeField } from './CodeField';
import { DateTimeField } from './DateTimeField';
import { PhoneField } from './PhoneField';
import { TextField } from './TextField';

function Held({ field: Field, report, ...props }) {
  const [value, setValue] = useState('');
  const change = (next) => {
    setValue(next);
    report?.(next);
  };
  return <Field value={value} onChangeText={change} {...props} />;
}

test.each([
  ['(415) 555-0134', '+14155550134', '(415) 555-0134'],
  ['٤١٥٥٥٥٠١٣٤', '+14155550134', '(415) 555-0134'],
  ['\u202a+44 7400 123456\u202c', '+447400123456', '+44 7400 123456'],
  ['tel:+44 (0)7400-123456', '+447400123456', '+44 07400 123456'],
  ['(415', '415', '(415'],
])('the number %s is read as %s', (typed, number, shown) => {
  const report = jest.fn();
  renderInApp(<Held field={PhoneField} report={report} />);
  fireEvent.changeText(screen.getByLabelText('Mobile number'), typed);
  expect(report).toHaveBeenLastCalledWith(number);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(shown);
});

test.each(['012345', '012 345', 'Valid for 5 minutes: 012345'])(
  'the pasted code "%s" keeps its zero and is sent once',
  (pasted) => {
    const onComplete = jest.fn();
    renderInApp(<Held field={CodeField} onComplete={onComplete} />);
    fireEvent.changeText(screen.getByLabelText('6-digit code'), pasted);
    fireEvent.changeText(screen.getByLabelText('6-digit code'), pasted);
    expect(onComplete.mock.calls).toEqual([['012345']]);
  },
);

test('the counter counts a family emoji as one character', () => {
  renderInApp(<TextField label="Comment" multiline limit={500} value={'👨‍👩‍👧‍👦'.repeat(3)} />);
  expect(screen.getByText('3 / 500')).toBeOnTheScreen();
});

test('an instant is picked in the venue’s zone with the platform’s own picker', () => {
  const onChange = jest.fn();
  const picked = new Date('2027-03-27T22:00:41Z');
  renderInApp(
    <DateTimeField
      label="Starts"
      value="2027-03-06T04:00:00Z"
      timeZone="Europe/London"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByLabelText('Starts'));

  if (Platform.OS === 'android') {
    for (const mode of ['date', 'time']) {
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      expect(dialog).toMatchObject({ mode, timeZoneName: 'Europe/London' });
      dialog.onValueChange({}, picked);
    }
  } else {
    const picker = screen.UNSAFE_getByType('DateTimePicker');
    expect(picker.props.timeZoneName).toBe('Europe/London');
    fireEvent(picker, 'valueChange', {}, picked);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  expect(onChange.mock.calls).toEqual([['2027-03-27T22:00:00.000Z']]);
});
