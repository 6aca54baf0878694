import { fireEvent, render, screen } from '@testing-library/react-native';
import { InteractionContext } from '../hooks/session/use-report-interaction';
import { Spinner } from './feedback/Spinner';
import { Touchable } from './primitives/Touchable';

test('a press without a touch restarts the inactivity timeout', () => {
  const [reportInteraction, onPress] = [jest.fn(), jest.fn()];
  render(
    <InteractionContext value={reportInteraction}>
      <Touchable onPress={onPress} />
    </InteractionContext>,
  );
  fireEvent(screen.getByRole('button'), 'click', { nativeEvent: {} });
  expect(reportInteraction).toHaveBeenCalledTimes(1);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['Loading', 'yes'],
  [undefined, 'no'],
])('a spinner with label %s has the props that Android reads', (label, expectedImportance) => {
  render(<Spinner label={label} />);
  expect(screen.root.props.accessibilityLabel).toBe(label);
  expect(screen.root.props.importantForAccessibility).toBe(expectedImportance);
});
