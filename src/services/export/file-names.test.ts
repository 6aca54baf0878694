import fc from 'fast-check';
import { loadWithPhoneGlobals } from '../../../test/support/phone-globals';
import * as fileNames from './file-names';

test("names are adjusted only where FAT or Android requires it, with the phone's globals", async () => {
  const phoneModule = await loadWithPhoneGlobals<typeof fileNames>(
    'src/services/export/file-names',
  );
  const toSafeFileName = (name) => new phoneModule.NameAllocator([]).reserveName(name);
  const unchangedNames = [
    'Olympus μ 800.JPG',
    '.hidden',
    'cafe\u0301.jpg',
    'می\u200cروم.pdf',
    '9.15\u202fPM.png',
  ];
  expect(unchangedNames.map((name) => toSafeFileName(name))).toEqual(unchangedNames);
  const expectedNames = {
    'a:b*c?.jpg': 'a_b_c_.jpg',
    '../../etc/passwd': '.._.._etc_passwd',
    '..': '__',
    '': '_',
    'con.jpg': '_con.jpg',
    'notes. ': 'notes_',
    [`${'😀'.repeat(100)}.jpeg`]: `${'😀'.repeat(62)}.jpeg`,
  };
  expect(Object.keys(expectedNames).map((name) => toSafeFileName(name))).toEqual(
    Object.values(expectedNames),
  );
});

test('allocated names are distinct, single path segments of at most 255 bytes, and keep their base name key', () => {
  const unit = fc.constantFrom(
    'a',
    'A',
    '.',
    ' ',
    '/',
    '\\',
    ':',
    '\0',
    '\n',
    'é',
    'e\u0301',
    'nul',
    '.jpg',
    ' (1)',
    '語'.repeat(90),
  );
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit, maxLength: 4 }), { maxLength: 40, size: 'max' }),
      (names) => {
        const allocator = new fileNames.NameAllocator([]);
        const results = names.map(
          (name) => allocator.reserveName(name) ?? allocator.reserveNumberedName(name),
        );
        expect(new Set(results.map((name) => name.normalize().toLowerCase())).size).toBe(
          names.length,
        );
        expect(results.map(fileNames.getBaseNameKey)).toEqual(names.map(fileNames.getBaseNameKey));
        for (const name of results) {
          expect(name).not.toMatch(/^$|[/\\:\0\n]|[. ]$|^nul(\.|$)/i);
          expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        }
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
