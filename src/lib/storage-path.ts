/** `parentPath` is empty for an entry of the root. */
export function splitPath(path: string): { parentPath: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return {
    parentPath: path.slice(0, Math.max(0, separatorIndex)),
    name: path.slice(separatorIndex + 1),
  };
}

export function getPathSegments(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}

export function joinPath(parentPath: string, path: string): string {
  return parentPath && path ? `${parentPath}/${path}` : parentPath || path;
}
