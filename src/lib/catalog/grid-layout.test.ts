import fc from 'fast-check';
import { createItemRecord } from '../../../test/support/catalog-records';
import { compareItems } from '../vault/model/item-order';
import { COLUMN_STEPS, getColumnSteps, getPinchedColumnCount } from './column-steps';
import { GRID_GAP, GridLayout } from './grid-layout';
import { createMonthSections } from './sections';

const METRICS = { width: 412, sectionHeaderHeight: 54, topInset: 170, bottomInset: 100 };

const dateArbitrary = fc
  .tuple(
    fc.constantFrom('1969-12', '2022-12', '2023-01', '2023-03', '2023-10'),
    fc.constantFrom('01T00:00:00', '15T12:00:00', '31T23:59:59', '31T23:04:00-08:00'),
  )
  .map((parts) => parts.join('-'));

function layOutNaively(items, columnCount, rowHeight) {
  const rows = [];
  let top = METRICS.topInset;
  const addRow = (type, height, startIndex) => {
    rows.push({ type, top, height, startIndex });
    top += height;
  };
  items.forEach((item, index) => {
    const isNewMonth = item.capturedAt.slice(0, 7) !== items[index - 1]?.capturedAt.slice(0, 7);
    if (isNewMonth) addRow('header', METRICS.sectionHeaderHeight, index);
    if (isNewMonth || index - rows.at(-1).startIndex === columnCount)
      addRow('tiles', rowHeight, index);
    rows.at(-1).endIndex = index + 1;
  });
  return { rows, height: top + METRICS.bottomInset };
}

test('the computed geometry equals a row-by-row layout', () => {
  fc.assert(
    fc.property(
      fc.array(dateArbitrary, { maxLength: 80, size: 'max' }),
      fc.constantFrom(...COLUMN_STEPS),
      fc.integer({ min: -200, max: 3000 }),
      (dates, columnCount, offset) => {
        const items = dates
          .map((capturedAt, index) => createItemRecord(String(index), { capturedAt }))
          .sort(compareItems);
        const layout = new GridLayout(createMonthSections(items), { ...METRICS, columnCount });
        const { rows, height } = layOutNaively(items, columnCount, layout.rowHeight);

        expect(layout.height).toBe(height);
        expect(layout.tileWidth * columnCount + GRID_GAP * (columnCount - 1)).toBeCloseTo(412);
        expect(layout.getRows(offset, offset + 500)).toMatchObject(
          rows.filter((row) => row.top < offset + 500 && row.top + row.height > offset),
        );
        for (const row of rows) {
          for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
            const left = columnIndex * (layout.tileWidth + GRID_GAP);
            const itemIndex = row.startIndex + columnIndex;
            const hasItem = row.type === 'tiles' && itemIndex < row.endIndex;
            expect(layout.hasItemAt(left + 1, row.top)).toBe(hasItem);
            if (!hasItem) continue;
            expect(layout.getItemIndexAt(left + 1, row.top)).toBe(itemIndex);
            expect(layout.getItemPosition(itemIndex)).toEqual({ left, top: row.top });
          }
        }
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  [4, 1.1, 4],
  [4, 1.4, 2],
  [4, 0.8, 7],
  [4, 0.4, 12],
  [2, 9, 2],
  [12, 0.1, 12],
  [7, 0, 7],
])('a pinch from %d columns by %d gives %d', (columnCount, scale, expectedCount) => {
  expect(getPinchedColumnCount(COLUMN_STEPS, columnCount, scale)).toBe(expectedCount);
});

test.each([
  [360, [2, 4, 7, 12]],
  [412, [2, 4, 7, 12]],
  [800, [3, 7, 12, 20]],
  [915, [4, 8, 13, 23]],
])('a width of %i has the column steps %j', (width, expectedSteps) => {
  expect(getColumnSteps(width)).toEqual(expectedSteps);
});
