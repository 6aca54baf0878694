import { startSourceApp } from '../../../test/support/start-source-app';

const YEAR_MS = 365 * 86_400_000;

let fixture: Awaited<ReturnType<typeof startSourceApp>>;
const countNewFiles = async () => (await fixture.checkCamera()).newCount;

beforeEach(async () => {
  fixture = await startSourceApp();
  for (const [index, name] of [...'abcd'].entries())
    fixture.phone.addFile(`Camera/${name}`, name, { modifiedAtMs: (1 + (index % 2)) * YEAR_MS });
  await fixture.rememberCamera();
  await fixture.importCamera();
  expect(await countNewFiles()).toBe(0);
});
afterEach(() => fixture.app.lockVault());

test('only the files of a changed month are hashed one by one, also after an unlock', async () => {
  await fixture.app.lockVault();
  await fixture.unlockVault();
  fixture.phone.addFile('Camera/e', 'e', { modifiedAtMs: 2 * YEAR_MS });
  const hashTexts = jest.spyOn(fixture.session.vault, 'hashTexts');

  expect(await countNewFiles()).toBe(1);
  expect(hashTexts.mock.lastCall![0].map((text) => text.at(-1))).toEqual(['b', 'd', 'e']);
  expect(await countNewFiles()).toBe(1);
});

test('a file that changed within its month is new', async () => {
  fixture.phone.addFile('Camera/a', 'x', { modifiedAtMs: YEAR_MS + 1000 });
  expect(await countNewFiles()).toBe(1);
});

test('files are new again in a vault that no longer records them', async () => {
  await fixture.session.vault.commitEdits(({ sourceFiles }) => [
    { type: 'deleteRows', table: 'sourceFiles', ids: sourceFiles.map(({ id }) => id) },
  ]);
  expect(await countNewFiles()).toBe(4);
});
