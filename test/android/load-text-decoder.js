// Where Buffer exists, @exodus/bytes takes Expo's UTF-8-only TextDecoder for Node's complete one.
// Hermes has no Buffer, so the library is loaded without it.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
