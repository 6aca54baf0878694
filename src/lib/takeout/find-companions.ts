import { visitInSlices } from '../time-slices';
import {
  CUT_LENGTH,
  splitCounter,
  splitTakeoutName,
  type NameParts,
  type TakeoutFile,
} from './takeout-file';

/** The export's language decides the word, and a cut can leave any start of it. */
const EDITED_SUFFIX_PATTERN = /-[^-\d_.()]{0,20}$/;
const VIDEO_EXTENSION_PATTERN = /^(?:\.(?:mp4|mov|mp|mv))?$/i;
/** `PXL_1.MP.jpg` has the video `PXL_1.MP`. */
const MOTION_MARKER_PATTERN = /\.MP$/;

/** A file without a sidecar of its own, which belongs to `original`. */
interface Companion<File> {
  readonly original: File;
  /** Otherwise it is the video of a live or motion photo. */
  readonly isEdited: boolean;
}

function getStemKey(
  { directory }: TakeoutFile,
  { stem, counter }: Omit<NameParts, 'extension'>,
): string {
  // A longer extension leaves a shorter stem of a name that is cut.
  const sharedStem = stem.replace(MOTION_MARKER_PATTERN, '').slice(0, CUT_LENGTH);
  return `${directory.nameKey}/${sharedStem}${counter}`;
}

/** Those of `files` that are named as the edited copy or the video of one of `originals`. */
export async function findCompanions<File extends TakeoutFile>(
  files: readonly File[],
  originals: readonly File[],
  signal: AbortSignal,
): Promise<Map<File, Companion<File>>> {
  const companions = new Map<File, Companion<File>>();
  if (files.length === 0 || originals.length === 0) return companions;
  const originalsByName = new Map<string, File>();
  const photosByStem = new Map<string, File>();
  await visitInSlices(originals, signal, (original) => {
    const parts = splitTakeoutName(original.name);
    const stemKey = getStemKey(original, parts);
    originalsByName.set(stemKey + parts.extension.toLowerCase(), original);
    if (!VIDEO_EXTENSION_PATTERN.test(parts.extension)) photosByStem.set(stemKey, original);
  });

  await visitInSlices(files, signal, (file) => {
    const parts = splitTakeoutName(file.name);
    const isVideo = VIDEO_EXTENSION_PATTERN.test(parts.extension);
    const photo = isVideo && photosByStem.get(getStemKey(file, parts));
    if (photo) return void companions.set(file, { original: photo, isEdited: false });
    if (!EDITED_SUFFIX_PATTERN.test(parts.stem)) return;
    // A counter is accepted before or after the suffix.
    const originalStem = parts.stem.replace(EDITED_SUFFIX_PATTERN, '') + parts.counter;
    const stemKey = getStemKey(file, splitCounter(originalStem));
    const original =
      originalsByName.get(stemKey + parts.extension.toLowerCase()) ?? photosByStem.get(stemKey);
    if (original && original !== file) companions.set(file, { original, isEdited: true });
  });
  return companions;
}
