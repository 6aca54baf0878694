import { getViewerPosition } from './viewer-position';

const createItems = (itemCount) =>
  Array.from({ length: itemCount }, (_, index) => ({
    id: `${index}`,
    name: '',
    timelineMs: -index,
  }));
const [first, second, third, fourth] = createItems(4);

test('follows its item when others are added before it', () => {
  expect(getViewerPosition([first, second, third, fourth], third, 0)).toEqual({
    item: third,
    index: 2,
    previousIndex: 1,
    nextIndex: 3,
    previousItem: second,
    nextItem: fourth,
  });
});

test('finds its item in a list that is not in timeline order', () => {
  expect(getViewerPosition([fourth, second, third, first], first, 0).index).toBe(3);
});

test('keeps an item that left the list between its former neighbours', () => {
  expect(getViewerPosition([first, third], second, 1)).toMatchObject({
    item: second,
    previousItem: first,
    nextItem: third,
  });
});

test('skips the neighbours that are not included, in both directions', () => {
  const items = [first, second, third, fourth];
  const isIncluded = (item) => item === first || item === fourth;

  expect(getViewerPosition(items, first, 0, isIncluded)).toMatchObject({
    previousItem: undefined,
    nextIndex: 3,
    nextItem: fourth,
  });
  expect(getViewerPosition(items, fourth, 3, isIncluded)).toMatchObject({
    previousIndex: 0,
    previousItem: first,
    nextItem: undefined,
  });
});

test('replaces a deleted item with the next, else the previous, else nothing', () => {
  expect(getViewerPosition([first, third], undefined, 1).item).toBe(third);
  expect(getViewerPosition([first], undefined, 1).item).toBe(first);
  expect(getViewerPosition([], undefined, 0)).toBeNull();
});

test('locates an item among 100,000 without a pass over the list', () => {
  const items = createItems(100_000);
  let accessCount = 0;
  const countedItems = new Proxy(items, {
    get(target, key) {
      accessCount++;
      return target[key];
    },
  });

  expect(getViewerPosition(countedItems, items[87_654], 0).index).toBe(87_654);
  expect(accessCount).toBeLessThan(40);
});
