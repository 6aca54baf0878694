import { getTotalBytes } from './numbers';

export interface FileProgress {
  readonly currentName: string | null;
  readonly completedCount: number;
  readonly totalCount: number;
  readonly completedBytes: number;
  /** 0 if unknown. */
  readonly totalBytes: number;
}

/** For work that is measured in steps and not in bytes. */
export function createCountProgress(
  completedCount: number,
  totalCount: number,
  currentName: string | null = null,
): FileProgress {
  return { currentName, completedCount, totalCount, completedBytes: 0, totalBytes: 0 };
}

type ByteCountListener = (byteCount: number) => void;

/** Runs the transfer of one file. However it ends, the file then counts with `sizeBytes`. */
export type FileTracker = <Result>(
  file: { readonly name: string | null; readonly sizeBytes: number | null },
  transferFile: (onProgress: ByteCountListener) => Promise<Result>,
) => Promise<Result>;

/** Combines the progress of the possibly overlapping transfers of `files`. */
export function createFileTracker(
  files: readonly { readonly sizeBytes: number | null }[],
  { reportProgress }: { readonly reportProgress: (progress: FileProgress) => void },
): FileTracker {
  const totalBytes = getTotalBytes(files);
  const activeFiles: { readonly name: string | null }[] = [];
  let completedCount = 0;
  let completedBytes = 0;

  return async (file, transferFile) => {
    let remainingBytes = file.sizeBytes ?? 0;
    const addBytes: ByteCountListener = (byteCount) => {
      const countedBytes = Math.min(byteCount, remainingBytes);
      remainingBytes -= countedBytes;
      completedBytes += countedBytes;
      const currentName = (activeFiles[0] ?? file).name;
      const totalCount = files.length;
      reportProgress({ currentName, completedCount, totalCount, completedBytes, totalBytes });
    };
    activeFiles.push(file);
    addBytes(0);
    try {
      return await transferFile(addBytes);
    } finally {
      activeFiles.splice(activeFiles.indexOf(file), 1);
      completedCount++;
      addBytes(remainingBytes);
    }
  };
}
