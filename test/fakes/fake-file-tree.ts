import { FakeFile, type Chooser } from './fake-file';

/** Null stands for a directory. */
type TreeNode = FakeFile | null;

/** A creation has no `oldPath`, a deletion no `newPath`. */
interface NameChange {
  node: TreeNode;
  oldPath?: string;
  newPath?: string;
}

export function getParentPath(path: string) {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/**
 * A namespace whose unsynced creations, renames and deletions a power loss can undo. As on vfat,
 * a rename adds an entry that is empty until its file is synced, and removes the old one separately.
 */
export class FakeFileTree {
  /** Children by full path, per directory. */
  readonly directories = new Map<string, Map<string, TreeNode>>([['', new Map()]]);
  /** Content that a power loss left without any name, which fsck would recover. */
  readonly lostFiles: FakeFile[] = [];
  private unsyncedChanges: NameChange[] = [];
  /** Files that have not been synced since their rename, with their new paths. */
  readonly unfilledFiles = new Map<TreeNode, string>();

  getNode(path: string) {
    return this.directories.get(getParentPath(path))?.get(path);
  }

  getFiles() {
    const files = new Map<string, FakeFile>();
    this.directories.forEach((nodes) =>
      nodes.forEach((node, path) => node && files.set(path, node)),
    );
    return files;
  }

  setNode(path: string, node: TreeNode) {
    const parentPath = getParentPath(path);
    if (!this.directories.has(parentPath)) this.setNode(parentPath, null);
    this.directories.get(parentPath)!.set(path, node);
    if (node === null && !this.directories.has(path)) this.directories.set(path, new Map());
  }

  deleteNode(path: string) {
    this.directories.get(path)?.forEach((_, childPath) => this.deleteNode(childPath));
    this.directories.delete(path);
    this.directories.get(getParentPath(path))?.delete(path);
  }

  applyChange(change: NameChange) {
    if (change.oldPath) this.deleteNode(change.oldPath);
    if (change.newPath) this.setNode(change.newPath, change.node);
    this.unsyncedChanges.push(change);
    if (change.oldPath && change.newPath) this.unfilledFiles.set(change.node, change.newPath);
    if (change.newPath || !change.node?.isCrossLinked) return;
    // Deleting one name frees the clusters of the other.
    for (const [path, file] of this.getFiles()) {
      if (file === change.node) this.setNode(path, new FakeFile(new Uint8Array(file.sizeBytes)));
    }
  }

  syncDirectory(directoryPath: string) {
    this.unsyncedChanges = this.unsyncedChanges.filter(
      ({ oldPath, newPath }) => getParentPath(oldPath ?? newPath!) !== directoryPath,
    );
  }

  /** As on FAT, syncing a file makes its entry and those of its directories durable. */
  syncEntry(path: string) {
    this.unfilledFiles.delete(this.getNode(path)!);
    this.unsyncedChanges = this.unsyncedChanges.filter(
      ({ oldPath, newPath }) => oldPath || !`${path}/`.startsWith(`${newPath}/`),
    );
  }

  /** Undoes any subset of the unsynced changes, or with `isOrdered` only the latest ones. */
  createCrashCopy(choose: Chooser, isOrdered: boolean) {
    const copy = new FakeFileTree();
    this.directories.forEach((nodes, path) => copy.directories.set(path, new Map(nodes)));
    const undoneChanges = isOrdered
      ? this.unsyncedChanges.slice(choose(this.unsyncedChanges.length + 1))
      : this.unsyncedChanges.filter(() => choose(2) === 0);
    for (const { node, oldPath, newPath } of undoneChanges.reverse()) {
      if (newPath && copy.getNode(newPath) !== node) continue;
      if (oldPath && copy.getNode(oldPath) !== undefined) continue;
      const hasBothNames = oldPath && newPath && (!this.unfilledFiles.has(node) || choose(2) === 1);
      if (newPath && !hasBothNames) copy.deleteNode(newPath);
      if (oldPath && copy.directories.has(getParentPath(oldPath))) copy.setNode(oldPath, node);
      // fsck truncates either name. Without it, the two share their clusters.
      const truncatedPath = hasBothNames && [newPath, oldPath, null][choose(3)];
      if (truncatedPath) copy.setNode(truncatedPath, new FakeFile());
    }
    const fileCopies = new Map<FakeFile, FakeFile>();
    const emptiedFiles: FakeFile[] = [];
    for (const [path, file] of copy.getFiles()) {
      if (this.unfilledFiles.has(file) && this.getNode(path) === file && choose(2) === 0) {
        copy.setNode(path, new FakeFile());
        emptiedFiles.push(file);
        continue;
      }
      const fileCopy = fileCopies.get(file) ?? file.createCrashCopy(choose);
      fileCopy.isCrossLinked = fileCopies.has(file);
      fileCopies.set(file, fileCopy);
      copy.setNode(path, fileCopy);
    }
    copy.lostFiles.push(...this.lostFiles, ...emptiedFiles.filter((file) => !fileCopies.has(file)));
    return copy;
  }
}
