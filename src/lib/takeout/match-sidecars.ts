import { splitFileName } from '../media/file-extension';
import { visitInSlices } from '../time-slices';
import {
  CUT_LENGTH,
  normalizeTakeoutName,
  splitCounter,
  splitTakeoutName,
  type TakeoutFile,
} from './takeout-file';

const SUFFIX = '.supplemental-metadata';
const JSON_EXTENSION_LENGTH = '.json'.length;
/** No file system keeps a longer name. */
const MAX_NAME_LENGTH = 255;

/** What a sidecar says about the name of its file. */
interface OwnerName {
  /** Without the counter. */
  readonly name: string;
  readonly counter: string;
  /** `name` is the title, and so has not been cut. */
  readonly isTitle: boolean;
  /** The sidecar's own name ends within `name`. */
  readonly isCut: boolean;
}

/** A sidecar belongs to a file if one of its keys is that file's. Earlier keys are preferred. */
interface MatchRule {
  readonly getFileKey: (fileName: string) => string;
  readonly listSidecarKeys: (owner: OwnerName) => string[];
}

function getOwnerName({ name, document }: TakeoutFile): OwnerName {
  const title = normalizeTakeoutName(document?.title ?? '');
  const uncutName = title + SUFFIX;
  const ownName = normalizeTakeoutName(name.slice(0, -JSON_EXTENSION_LENGTH));
  // Brackets that continue the title are its own.
  const { stem, counter } = uncutName.startsWith(ownName)
    ? { stem: ownName, counter: '' }
    : splitCounter(ownName);
  // A cut can split the last character.
  const isCut = stem.length < title.length && title.startsWith(stem.slice(0, -1));
  if (isCut || uncutName.startsWith(stem)) return { name: title, counter, isTitle: true, isCut };
  const suffixOffset = stem.lastIndexOf('.');
  const hasSuffix = suffixOffset > 0 && SUFFIX.startsWith(stem.slice(suffixOffset));
  return { name: hasSuffix ? stem.slice(0, suffixOffset) : stem, counter, isTitle: false, isCut };
}

function insertCounter({ name, counter }: OwnerName): string {
  if (!counter) return name;
  const { stem, extension } = splitFileName(name);
  return stem + counter + extension;
}

/** Longest first. A cut may count characters or bytes, and its length has varied. */
function listCutNames({ name, counter }: OwnerName): string[] {
  const { stem, extension } = splitFileName(name);
  const cutNames: string[] = [];
  let byteCount = extension.length;
  for (let length = 1; length < Math.min(stem.length, MAX_NAME_LENGTH); length++) {
    const code = stem.charCodeAt(length - 1);
    byteCount += 1 + Number(code >= 0x80) + Number(code >= 0x800);
    if (byteCount >= CUT_LENGTH) cutNames.push(stem.slice(0, length) + counter + extension);
  }
  return cutNames.reverse();
}

/** From the most to the least certain. */
const MATCH_RULES: readonly MatchRule[] = [
  { getFileKey: normalizeTakeoutName, listSidecarKeys: (owner) => [insertCounter(owner)] },
  { getFileKey: normalizeTakeoutName, listSidecarKeys: listCutNames },
  // Cutting made the names of two sidecars equal, but not those of their files.
  {
    getFileKey: normalizeTakeoutName,
    listSidecarKeys: (owner) =>
      owner.isCut && owner.counter ? [owner.name, ...listCutNames({ ...owner, counter: '' })] : [],
  },
  {
    getFileKey: (fileName) => normalizeTakeoutName(fileName).toLowerCase(),
    listSidecarKeys: (owner) => [insertCounter(owner).toLowerCase()],
  },
  // The title has no extension, and the export added one.
  {
    getFileKey: (fileName) => splitFileName(normalizeTakeoutName(fileName)).stem,
    listSidecarKeys: (owner) => [owner.name + owner.counter, ...listCutNames(owner)],
  },
  // The title is another name, so only the cut name is known.
  {
    getFileKey(fileName) {
      const { stem, counter, extension } = splitTakeoutName(fileName);
      return (stem + extension).slice(0, CUT_LENGTH) + counter;
    },
    listSidecarKeys: ({ name, counter, isTitle }) => (isTitle ? [] : [name + counter]),
  },
];

/** The sidecar of each file that has one, in any part. Takes time linear in the count of both. */
export async function matchSidecars<File extends TakeoutFile>(
  files: readonly File[],
  sidecars: readonly File[],
  signal: AbortSignal,
): Promise<Map<File, File>> {
  const sidecarsByFile = new Map<File, File>();
  const unmatchedOwners = new Map<File, OwnerName>();
  await visitInSlices(sidecars, signal, (sidecar) => {
    unmatchedOwners.set(sidecar, getOwnerName(sidecar));
  });
  // Reversed, so that `pop` takes the first of several files with one key.
  let unmatchedFiles = [...files].reverse();

  for (const { getFileKey, listSidecarKeys } of MATCH_RULES) {
    for (const scope of ['pathKey', 'nameKey'] as const) {
      if (unmatchedOwners.size === 0 || unmatchedFiles.length === 0) return sidecarsByFile;
      const filesByKey = new Map<string, File[]>();
      await visitInSlices(unmatchedFiles, signal, (file) => {
        const key = `${file.directory[scope]}/${getFileKey(file.name)}`;
        if (!filesByKey.get(key)?.push(file)) filesByKey.set(key, [file]);
      });
      await visitInSlices([...unmatchedOwners], signal, ([sidecar, owner]) => {
        for (const key of listSidecarKeys(owner)) {
          const file = filesByKey.get(`${sidecar.directory[scope]}/${key}`)?.pop();
          if (!file) continue;
          sidecarsByFile.set(file, sidecar);
          unmatchedOwners.delete(sidecar);
          break;
        }
      });
      unmatchedFiles = unmatchedFiles.filter((file) => !sidecarsByFile.has(file));
    }
  }
  return sidecarsByFile;
}
