/** Android's provider for drives and shared storage. Its document ids are `volume:path`. */
const VOLUME_PROVIDER = 'content://com.android.externalstorage.documents/';
const BUILT_IN_VOLUME_IDS = ['primary', 'home'];

export function isPrivateUri(uri: string): boolean {
  return uri.startsWith('file:');
}

export function isVolumeUri(uri: string): boolean {
  return uri.startsWith(VOLUME_PROVIDER);
}

/** Null unless the document is known to be on a removable volume. */
export function getVolumeId(uri: string): string | null {
  const volumeId = isVolumeUri(uri) ? /\/document\/([^/%]+)%3A/.exec(uri)?.[1] : undefined;
  return volumeId === undefined || BUILT_IN_VOLUME_IDS.includes(volumeId) ? null : volumeId;
}

/** The path from the volume's root, or null for another provider. */
export function getDocumentPath(uri: string): string | null {
  const path = isVolumeUri(uri) ? /\/document\/[^/%]+%3A([^/]*)$/.exec(uri)?.[1] : undefined;
  return path === undefined ? null : decodeURIComponent(path);
}

/** True also for an unknown provider, which may be serving a drive. */
export function isRemovableUri(uri: string): boolean {
  return isVolumeUri(uri) ? getVolumeId(uri) !== null : !isPrivateUri(uri);
}

export function getVolumeRootUri(volumeId: string): string {
  return `${VOLUME_PROVIDER}root/${encodeURIComponent(volumeId)}`;
}

/**
 * The URI that `path` most likely has, or null for an unknown provider. Android does not promise
 * the form of document ids, so a failure to open it proves nothing.
 */
export function predictDocumentUri(rootUri: string, path: string): string | null {
  if (path.split('/').some((name) => name === '.' || name === '..')) return null;
  if (isPrivateUri(rootUri)) return [rootUri, ...path.split('/').map(encodeURIComponent)].join('/');
  if (!isVolumeUri(rootUri)) return null;
  return rootUri + encodeURIComponent(rootUri.endsWith('%3A') ? path : `/${path}`);
}

/** Libraries differ in how they escape a `file:` URI and in its number of slashes. */
export function getPrivatePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/+/, '/'));
}
