import type { Chooser, FakeFile } from './fake-file';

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

/** A namespace whose unsynced creations, renames and deletions a power loss can undo. */
export class FakeFileTree {
  /** Children by full path, per directory. */
  readonly directories = new Map<string, Map<string, TreeNode>>([['', new Map()]]);
  private unsyncedChanges: NameChange[] = [];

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
  }

  syncDirectory(directoryPath: string) {
    this.unsyncedChanges = this.unsyncedChanges.filter(
      ({ oldPath, newPath }) => getParentPath(oldPath ?? newPath!) !== directoryPath,
    );
  }

  /** As on FAT, syncing a file makes its creation and that of its directories durable. */
  syncCreation(path: string) {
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
      if (newPath) copy.deleteNode(newPath);
      if (oldPath && copy.directories.has(getParentPath(oldPath))) copy.setNode(oldPath, node);
    }
    copy.getFiles().forEach((file, path) => copy.setNode(path, file.createCrashCopy(choose)));
    return copy;
  }
}
