// Hermes has `atob` and `btoa`, and JavaScriptCore does not.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

globalThis.atob ??= (text) => latin1toString(fromBase64(text));
globalThis.btoa ??= (text) => toBase64(latin1fromString(text));
