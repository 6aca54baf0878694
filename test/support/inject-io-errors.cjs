// Preloaded into the CLI. IO_ERROR is the JSON `{ path, calls }`: those `node:fs`
// calls fail with EIO on `path` and everything below it.
const fs = require('node:fs');
const { syncBuiltinESMExports } = require('node:module');

const { path, calls } = JSON.parse(process.env.IO_ERROR);
const descriptors = new Set();

const createError = (name) => Object.assign(new Error(`EIO: i/o error, ${name}`), { code: 'EIO' });
const shouldFail = (name, target) =>
  calls.includes(name) && (String(target).startsWith(path) || descriptors.has(target));

/** Keeps the original's properties, which `util.promisify` reads. */
function wrapFunction(owner, name, handleCall) {
  owner[name] = new Proxy(owner[name], {
    apply: (original, _, callArguments) =>
      handleCall(() => original(...callArguments), ...callArguments),
  });
}

for (const name of ['lstatSync', 'openSync']) {
  wrapFunction(fs, name, (callOriginal, target) => {
    if (shouldFail(name, target)) throw createError(name);
    const result = callOriginal();
    if (name === 'openSync') descriptors[target === path ? 'add' : 'delete'](result);
    return result;
  });
}
for (const name of ['read', 'write']) {
  wrapFunction(fs, `${name}Sync`, (callOriginal, descriptor) => {
    if (shouldFail(name, descriptor)) throw createError(name);
    return callOriginal();
  });
}
for (const name of ['lstat', 'open', 'readdir']) {
  wrapFunction(fs.promises, name, (callOriginal, target) =>
    shouldFail(name, target) ? Promise.reject(createError(name)) : callOriginal(),
  );
}
wrapFunction(fs, 'read', (callOriginal, descriptor, ...rest) =>
  shouldFail('read', descriptor) ? rest.at(-1)(createError('read')) : callOriginal(),
);
syncBuiltinESMExports();
