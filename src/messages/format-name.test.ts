import { formatFolderPath, isolateName } from './format-name';

const isolate = (text: string) => `\u200e\u2068${text}\u2069`;

test.each(['Beach.jpg', '写真', 'Zoë 😀'])('%s needs no isolate', (name) => {
  expect(isolateName(name)).toBe(name);
});

test.each(['שלום', 'صورة 2.jpg', '\u{1e900}', 'a\u202egpj.exe'])('%j is isolated', (name) => {
  expect(isolateName(name)).toBe(isolate(name));
});

test('a name cannot end its own isolate', () => {
  expect(isolateName('a\u2069\u202eb')).toBe(isolate('a\u202eb'));
});

test('a path isolates each name', () => {
  expect(formatFolderPath(['א', 'ב'])).toBe(`${isolate('א')} / ${isolate('ב')}`);
});
