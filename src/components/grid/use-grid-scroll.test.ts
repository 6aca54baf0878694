import { createItemRecord } from '../../../test/support/catalog-records';
import { GridLayout } from '../../lib/catalog/grid-layout';
import { createMonthSections } from '../../lib/catalog/sections';
import { compareItems } from '../../lib/vault/model/item-order';
import { GridScroll } from './use-grid-scroll';

const METRICS = { width: 398, sectionHeaderHeight: 50, topInset: 150, bottomInset: 0 };

function createItems(itemCount, capturedAt) {
  return Array.from({ length: itemCount }, (_, index) =>
    createItemRecord(capturedAt + index, { capturedAt }),
  ).sort(compareItems);
}

const OLD_ITEMS = createItems(1000, '2020-01-01T00:00:00');
const ALL_ITEMS = [...createItems(8, '2024-01-01T00:00:00'), ...OLD_ITEMS];

function createContent({ items = OLD_ITEMS, columnCount = 4, resetKey = 'all' } = {}) {
  const layout = new GridLayout(createMonthSections(items), { ...METRICS, columnCount });
  return { layout, items, resetKey, viewportHeight: 800, isTimelineOrder: true };
}

function createScroll(offset) {
  const scroll = new GridScroll(createContent());
  const scrollTo = jest.fn();
  scroll.setScrollView({ scrollTo });
  scroll.handleScroll(offset);
  return { scroll, getCommands: () => scrollTo.mock.calls.map(([{ y }]) => y) };
}

test.each([
  [5030, [5280]],
  [0, []],
])('an import above offset %d scrolls to %j', (offset, expectedCommands) => {
  const { scroll, getCommands } = createScroll(offset);
  scroll.updateContent(createContent({ items: ALL_ITEMS }));
  expect(getCommands()).toEqual(expectedCommands);
});

test('an edit that moves nothing does not interrupt a fling', () => {
  const { scroll, getCommands } = createScroll(5030.4);
  scroll.updateContent(createContent({ items: [...OLD_ITEMS] }));
  expect(getCommands()).toEqual([]);
});

test('another query starts at the top', () => {
  const { scroll, getCommands } = createScroll(5000);
  scroll.updateContent(createContent({ resetKey: 'folder' }));
  expect(getCommands()).toEqual([0]);
});

test('a scroll that was clamped to the previous content is repeated once after the resize', () => {
  const { scroll, getCommands } = createScroll(20_200);
  const previousMaxOffset = scroll.getMaxOffset();
  scroll.updateContent(createContent({ columnCount: 2 }));
  scroll.handleScroll(previousMaxOffset);
  scroll.handleContentResize();
  scroll.handleContentResize();
  // Item 800 is in row 400, and rows are now 200 high.
  expect(getCommands()).toEqual([80_200, 80_200]);
});

test('a late event of an earlier scroll command does not move the grid back', () => {
  const { scroll } = createScroll(0);
  [1000, 2000, 3000].forEach((offset) => scroll.scrollToOffset(offset));
  const offsets = [1000.2, 3000, 2000].map((eventOffset) => {
    scroll.handleScroll(eventOffset);
    return scroll.offset.getState();
  });
  // The last event is the user's: the command to 2000 was already superseded.
  expect(offsets).toEqual([3000, 3000, 2000]);
});

test('only scrubbing by a screen or more is a jump, and a pause ends it', () => {
  jest.useFakeTimers();
  const { scroll } = createScroll(0);
  const scrubAndWait = (offset, delayMs) => {
    scroll.scrubToOffset(offset);
    jest.advanceTimersByTime(delayMs);
    return scroll.isJumping.getState();
  };
  expect(scrubAndWait(700, 0)).toBe(false);
  expect([scrubAndWait(5000, 50), scrubAndWait(9000, 50)]).toEqual([true, true]);
  expect(scrubAndWait(1e6, 100)).toBe(false);
  // The grid is already at its end.
  expect(scrubAndWait(2e6, 0)).toBe(false);
  jest.useRealTimers();
});
