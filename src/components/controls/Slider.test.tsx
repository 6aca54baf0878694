import { render, screen } from '@testing-library/react-native';
import { Slider } from './Slider';

// The library gives `style` to a wrapper; patches/ sets the height of the view that takes touches.
test('the native slider is a full-size touch target', () => {
  render(<Slider label="Light" value={0} minimumValue={0} maximumValue={9} onChange={() => {}} />);
  expect(screen.UNSAFE_root.find(({ type }) => String(type) === 'RNCSlider')).toHaveStyle({
    height: 44,
  });
});
