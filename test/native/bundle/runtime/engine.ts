// Gives JavaScriptCore the globals that a new Hermes runtime has in React Native. It imports no
// library, because libraries detect features while they load.
import { removeNonHermesBuiltins } from '../../../support/hermes-builtins';
import { timerGlobals } from '../../host/timers';

class TextEncoder {
  readonly encoding = 'utf-8';

  encode(text = '') {
    const byteString = unescape(encodeURIComponent(text.toWellFormed()));
    return Uint8Array.from(byteString, (character) => character.charCodeAt(0));
  }
}

if (!('HermesInternal' in globalThis)) {
  removeNonHermesBuiltins();
  Object.assign(globalThis, { HermesInternal: { hasPromise: () => true }, TextEncoder });
}
Object.assign(globalThis, timerGlobals);
