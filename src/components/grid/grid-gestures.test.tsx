import { createGridGestures } from './grid-gestures';
import type { GridScroll } from './use-grid-scroll';

test('a scroll continues when the finger leaves the grid', () => {
  const { scrollGesture } = createGridGestures({
    scroll: {} as GridScroll,
    selection: undefined,
    columnSteps: [4],
    onChangeColumnCount: jest.fn(),
    onChangeIsPinching: jest.fn(),
  });
  expect(scrollGesture.config.shouldCancelWhenOutside).toBe(false);
});
