export const MEDIA_PATH_PREFIX = '/media/';

/** Sent by the service worker to the page, with a `MessagePort` for the reply. */
export interface MediaRequest {
  readonly uri: string;
  readonly offset: number;
  /** 0 asks only for the type and size. */
  readonly length: number;
}

/** The page replies with null instead if `uri` is revoked or the read fails. */
export interface MediaReply {
  readonly mime: string;
  readonly sizeBytes: number;
  readonly bytes: Uint8Array<ArrayBuffer>;
}
