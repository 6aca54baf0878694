import { fireEvent, render, screen } from '@testing-library/react-native';
import { Calendar } from './Calendar';

const selectedRange = { startDate: '2024-03-14', endDate: '2024-03-16' };

test('a screen reader can choose a distant date', () => {
  const onSelectDate = jest.fn();
  render(<Calendar selectedRange={selectedRange} onSelectDate={onSelectDate} />);

  // Role queries skip the views that Android hides from a screen reader.
  for (const name of [/choose year$/, 'Previous years', '1996', 'February', '29 February 1996']) {
    fireEvent.press(screen.getByRole('button', { name }));
  }

  expect(onSelectDate.mock.calls).toEqual([['1996-02-29']]);
});

test('a screen reader is told which days are selected', () => {
  render(<Calendar selectedRange={selectedRange} onSelectDate={jest.fn()} />);

  const selectedDays = screen.getAllByRole('button', { selected: true });
  expect(selectedDays.map(({ props }) => props.accessibilityLabel)).toEqual([
    '14 March 2024',
    '16 March 2024',
  ]);
});
