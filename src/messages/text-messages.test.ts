import type { Item } from '../lib/vault';
import { describeTextState } from './text-messages';

const PDF = { kind: 'pdf', mime: 'application/pdf', name: 'a.pdf', textLength: 100, pageCount: 3 };

test.each<[Partial<Item>, RegExp]>([
  [{ textState: 'complete' }, /^Searchable$/],
  [{ textState: 'complete', textLength: 0 }, /has not been read/],
  [{ textState: 'protected' }, /password/],
  [{ textState: 'partial' }, /some pages cannot be read/],
  [{ textState: 'partial', pageCount: 1001 }, /very long/],
  [{ textState: 'partial', textLength: 500_100 }, /very long/],
  [{ kind: 'other', mime: 'application/msword', name: 'a.doc' }, /format is not read/],
  [{ kind: 'photo', isDocument: false, textState: 'complete' }, /^null$/],
])('Info describes %j as %s', (patch, expectedPattern) => {
  expect(String(describeTextState({ ...PDF, ...patch } as Item))).toMatch(expectedPattern);
});
