import fc from 'fast-check';
import { assignRoles } from './assign-roles';
import { parseTakeoutDocument } from './takeout-document';
import { createTakeoutDirectory, type TakeoutFile } from './takeout-file';

const { signal } = new AbortController();
const LONG_STEM = 'A very long name that the export shortens to fit its limit';

const createDirectory = (name: string, part = '1') =>
  createTakeoutDirectory(['Takeout', 'Google Fotos', name], part);
const YEAR = createDirectory('Fotos von 2019');

function createFile(name: string, directory = YEAR, json: unknown = null): TakeoutFile {
  return { name, directory, contentKey: name, document: parseTakeoutDocument(json) };
}

function createSidecar(name: string, title: string, directory = YEAR, members = {}) {
  return createFile(name, directory, { title, photoTakenTime: { timestamp: '60' }, ...members });
}

/** Each row is a file, its sidecar in another part, and that sidecar's title. */
async function expectMatches(rows: readonly (readonly string[])[]) {
  const otherPart = createDirectory('Fotos von 2019', '2');
  const files = rows.map(([name]) => createFile(name));
  const sidecars = rows.map(([, name, title]) => createSidecar(name, title, otherPart));
  const roles = await assignRoles([...[...sidecars].reverse(), ...files], [], signal);
  expect(sidecars.map((sidecar) => roles.get(sidecar))).toEqual(
    files.map((owner) => ({ type: 'sidecar', owner })),
  );
}

test.each(
  Object.entries({
    'both suffixes': [
      ['a.jpg', 'a.jpg.json', 'a.jpg'],
      ['a.JPG', 'a.JPG.supplemental-metadata.json', 'a.JPG'],
      ['b.JPG', 'b.jpg.supplemental-metadata.JSON', 'b.jpg'],
    ],
    'a cut suffix': [
      ['a.jpeg', 'a.jpeg.supplemental-me.json', 'a.jpeg'],
      ['a(1).jpeg', 'a.jpeg.s(1).json', 'a.jpeg'],
      ['b.jpg', 'b.jpg..json', 'b.jpg'],
    ],
    'counters, and brackets in a name': [
      ['a(1).jpg', 'a.jpg(1).json', 'a.jpg'],
      ['a(2).jpg', 'a(2).jpg.json', 'a(2).jpg'],
      ['a(2)(1).jpg', 'a(2).jpg.supplemental-metadata(1).json', 'a(2).jpg'],
      ['a(3).jpg', 'a(3).jpg.json', 'a.jpg'],
      [`${'b'.repeat(43)}(1).jpg`, `${'b'.repeat(43)}(1).json`, `${'b'.repeat(43)}(1).jpg`],
    ],
    'cut names': [
      [`${LONG_STEM.slice(0, 47)}.jpg`, `${LONG_STEM.slice(0, 46)}.json`, `${LONG_STEM}.jpg`],
      [
        `${LONG_STEM.slice(0, 47)}(1).jpg`,
        `${LONG_STEM.slice(0, 46)}(1).json`,
        `${LONG_STEM} 2.jpg`,
      ],
      [`${LONG_STEM.slice(0, 47)}.png`, `${LONG_STEM.slice(0, 46)}(2).json`, `${LONG_STEM}.png`],
      [
        `${LONG_STEM.slice(0, 47)}.gif`,
        `${LONG_STEM}.gif.supplemental-metadata.json`,
        `${LONG_STEM}.gif`,
      ],
      [`${'旅'.repeat(15)}.jpg`, `${'旅'.repeat(15)}.json`, `${'旅'.repeat(30)}.jpg`],
    ],
    'replaced and decomposed characters': [
      ['Anna_s cafe\u0301.jpg', 'Anna_s caf\u00e9.jpg.json', "Anna's caf\u00e9.jpg"],
      ['a#1.jpg', 'a#1.jpg.suppl.json', 'another title'],
    ],
    'missing extensions': [
      ['a.jpg', 'a.json', 'a.jpg'],
      ['2013-05-11.jpg', '2013-05-11.supplemental-metadata.json', '2013-05-11'],
    ],
  }),
)('matches across parts: %s', (_title, rows) => expectMatches(rows));

test('matches any names under the rules of cutting and counting', () => {
  const stemArbitrary = fc
    .array(fc.constantFrom('IMG_1', ' (2)', 'é', '写真', '.', '-', 'x'.repeat(19)), {
      minLength: 1,
    })
    .map((parts) => `a${parts.join('')}`);
  const fileArbitrary = fc.tuple(
    stemArbitrary,
    fc.constantFrom('.jpg', '.jpeg', '.MP4'),
    fc.constantFrom('', '.supplemental-metadata'),
    fc.constantFrom(46, 999),
    fc.integer({ min: 1, max: 3 }),
  );
  const property = fc.asyncProperty(fc.array(fileArbitrary), (files) =>
    expectMatches(
      files.flatMap(([text, extension, suffix, cutLength, copyCount], fileIndex) => {
        const stem = `${fileIndex}${text}`;
        return ['', '(1)', '(2)']
          .slice(0, copyCount)
          .map((counter) => [
            stem.slice(0, 51 - extension.length) + counter + extension,
            `${(stem + extension + suffix).slice(0, cutLength)}${counter}.json`,
            stem + extension,
          ]);
      }),
    ),
  );
  return fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a sidecar does not take a similar name, or a file of another directory', async () => {
  const sidecars = [createSidecar('a.jpg.json', 'a.jpg'), createSidecar('b.jpg(1).json', 'b.jpg')];
  const files = [
    ...['a(1).jpg', 'a.png', 'b.jpg'].map((name) => createFile(name)),
    createFile('a.jpg', createDirectory('Fotos von 2020')),
  ];
  const roles = await assignRoles([...files, ...sidecars], [], signal);
  expect([...roles]).toEqual(sidecars.map((sidecar) => [sidecar, { type: 'sidecar' }]));
});

test('two exports with the same names keep their own sidecars', async () => {
  const directories = ['anna', 'ben'].map((part) => createDirectory('Fotos von 2019', part));
  const files = directories.map((directory) => createFile('a.jpg', directory));
  const sidecars = directories.map((directory) => createSidecar('a.jpg.json', 'a.jpg', directory));
  const roles = await assignRoles([...files, sidecars[1], sidecars[0]], [], signal);
  expect(sidecars.map((sidecar) => roles.get(sidecar))).toMatchObject(
    files.map((owner) => ({ owner })),
  );
});

test.each([
  ['a.jpg', 'a-edited.jpg', true],
  ['a.HEIC', 'a-modifie\u0301.jpg', true],
  ['a.jpg', 'a-編集済み.jpg', true],
  ['a-b.jpg', 'a-b-ha editado.jpg', true],
  ['a.mp4', 'a-bear.mp4', true],
  ['a(1).jpg', 'a-edited(1).jpg', true],
  ['a(1).jpg', 'a(1)-edited.jpg', true],
  ['a.MP.jpg', 'a.MP-edited.jpg', true],
  ['a.HEIC', 'a.MP4', false],
  ['a.MP.jpg', 'a.MP', false],
  ['a.MP(1).jpg', 'a(1).MP', false],
])('%s gives its details to %s', async (name, companionName, isEdited) => {
  const [original, companion] = [createFile(name), createFile(companionName)];
  const others = ['a-2.jpg', 'a(2).MP4', 'ab-edited.jpg'].map((otherName) => createFile(otherName));
  const sidecar = createSidecar(`${name}.json`, name, YEAR, { trashed: true });
  const roles = await assignRoles([companion, original, sidecar, ...others], [], signal);
  expect(roles.get(companion)).toMatchObject({
    details: { capturedAt: '1970-01-01T00:01:00Z', isDeleted: true },
    original: isEdited ? original : undefined,
  });
  expect(others.filter((file) => roles.has(file))).toEqual([]);
});

test.each([
  [{ title: 'Été: 2019', access: 'protected', date: { timestamp: '1' } }, 'Été: 2019'],
  [{ albumData: { title: 'Été: 2019' } }, 'Été: 2019'],
  [{ title: 'Été: 2019', laterMember: 1 }, 'Été: 2019'],
  [{ title: '' }, 'Été_ 2019'],
])('the metadata %j makes its directory an album in every part', async (json, albumName) => {
  const metadata = createFile('métadonnées.json', createDirectory('Été_ 2019'), json);
  const albumCopy = createFile('a.jpg', createDirectory('E\u0301te\u0301_ 2019', '2'));
  const files = [metadata, albumCopy, createFile('a.jpg'), createSidecar('a.jpg.json', 'a.jpg')];
  const roles = await assignRoles(files, [], signal);
  expect(files.slice(0, 3).map((file) => roles.get(file))).toMatchObject([
    { type: 'album', albumName },
    { albumName, repeatOf: files[2] },
    { albumName: undefined, repeatOf: undefined },
  ]);
});

test('other JSON files with a title get no role', async () => {
  const note = createFile('note.json', createTakeoutDirectory(['Takeout', 'Keep']), {
    title: 'Keep',
  });
  const recipe = createFile('recipe.json', YEAR, { title: 'Soup', steps: [] });
  const roles = await assignRoles([note, recipe, createSidecar('a.json', 'a')], [], signal);
  expect([roles.has(note), roles.has(recipe)]).toEqual([false, false]);
});

test.each([
  [{ photoTakenTime: { timestamp: '-86400' } }, { capturedAt: '1969-12-31T00:00:00Z' }],
  [{ photoTakenTime: { timestamp: '0' }, description: ' ' }, {}],
  [{ photoTakenTime: { timestamp: '1e99' }, favorited: 'no' }, {}],
  [{ geoData: { latitude: 0, longitude: 0 }, description: 'Sea' }, { caption: 'Sea' }],
  [{ geoData: { latitude: 0, longitude: 9, altitude: 1 } }, { latitude: 0, longitude: 9 }],
  [
    { geoData: { latitude: 0, longitude: 0 }, geoDataExif: { latitude: 1, longitude: 2 } },
    { latitude: 1, longitude: 2 },
  ],
  [
    { geoData: { latitude: 91, longitude: 2 }, people: [{}, { name: 'Anna' }] },
    { keywords: ['Anna'] },
  ],
])('a sidecar with %j gives %j', (members, details) => {
  const json = { title: 'a', creationTime: { timestamp: '1700000000' }, ...members };
  expect(parseTakeoutDocument(json)).toEqual({ type: 'sidecar', title: 'a', details });
});
