// Chromium's additions to the File System standard, which TypeScript's DOM library lacks.
interface FileSystemHandle {
  queryPermission(options: { mode: 'readwrite' }): Promise<PermissionState>;
}

interface FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  createSyncAccessHandle(options: {
    mode: 'readwrite-unsafe';
  }): Promise<FileSystemSyncAccessHandle>;
}

interface FileSystemSyncAccessHandle {
  read(target: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(sizeBytes: number): void;
  getSize(): number;
  flush(): void;
  close(): void;
}

interface Window {
  showDirectoryPicker(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
}
