import {
  createImportFixture,
  formatImportSummary,
  listItemPaths,
} from '../../../test/support/create-import-fixture';
import { createTestBytes } from '../../../test/support/create-test-vault';

const BYTES = createTestBytes(4_000_000);
const SIZE_BYTES = 3_000_000;

let fixture: Awaited<ReturnType<typeof createImportFixture>>;
beforeEach(async () => void (fixture = await createImportFixture()));
afterEach(async () => {
  await fixture.vault.close();
  expect(fixture.sources.openHandleCount).toBe(0);
});

function addVideo(sizeBytes: number, isPipe: boolean, onRead?: (offset: number) => unknown) {
  const options = { isPipe, reportedBytes: sizeBytes, onRead };
  return fixture.sources.addFile('video', BYTES.subarray(0, sizeBytes), options);
}

test.each([
  ['a file that shrinks while it is read', false, 1_500_000, true],
  ['a file that grows while it is read', false, 4_000_000, true],
  ['a file that shrinks while it waits', false, 1_500_000, false],
  ['a pipe that shrinks while it is read', true, 1_500_000, true],
])('%s fails, and Try again imports it', async (_, isPipe, newSizeBytes, isDuringRead) => {
  const { sources, vault, importSources, retryImport } = fixture;
  const resizeVideo = () => addVideo(newSizeBytes, isPipe);
  const video = addVideo(SIZE_BYTES, isPipe, (offset) => offset > 500_000 && resizeVideo());
  if (!isDuringRead) resizeVideo();

  const job = await importSources({ files: [video, sources.addFile('note')] });
  expect(formatImportSummary(job)).toBe('1 file imported, 1 failed');
  expect(job.getEntry(0).failureCode).toBe('changed');
  expect(listItemPaths(vault)).toEqual(['note']);

  expect(await retryImport(job)).toBe('2 files imported');
  expect(job.getEntry(0)).toMatchObject({
    source: { sizeBytes: newSizeBytes },
    storedBytes: newSizeBytes,
  });
});

test.each([false, true])(
  'a source that ends early only once fails (isPipe: %s)',
  async (isPipe) => {
    let hasEnded = false;
    const video = addVideo(SIZE_BYTES, isPipe, (offset) => {
      const isEnd = offset > 500_000 && !hasEnded;
      hasEnded ||= isEnd;
      fixture.sources.files.get('video')!.bytes = BYTES.subarray(0, isEnd ? offset : SIZE_BYTES);
    });
    const job = await fixture.importSources({ files: [video] });
    expect(formatImportSummary(job)).toBe('0 files imported, 1 failed');
  },
);

test.each([
  [true, undefined],
  [true, 0],
  [true, 99],
  [false, 0],
  [false, 99],
])(
  'a stable source (isPipe: %s) that reports %s bytes is imported',
  async (isPipe, reportedBytes) => {
    const file = fixture.sources.addFile('note', 'text', { isPipe, reportedBytes });
    await fixture.importSources({ files: [file] });
    expect(fixture.vault.getIndex().items).toMatchObject([{ sizeBytes: 4 }]);
  },
);
