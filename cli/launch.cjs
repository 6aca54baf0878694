// Runs main.ts from a cached bundle. Transpiling on every start would cost more than most commands.
const {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} = require('node:fs');
const { availableParallelism } = require('node:os');
const { basename, join, resolve } = require('node:path');
const { pathToFileURL } = require('node:url');

// sharp decodes in this pool, beside the calls that wait for the drive. This file is CommonJS,
// because loading an ES module starts the pool with 4 threads.
process.env.UV_THREADPOOL_SIZE ??= String(availableParallelism() + 4);

const rootDirectory = resolve(__dirname, '..');
const cacheDirectory = join(rootDirectory, '.cache', 'cli');
const manifestPath = join(cacheDirectory, 'manifest.json');
const ENTRY_POINT = 'cli/main.ts';
/** A running command may still load chunks of an earlier bundle. */
const STALE_CHUNK_AGE_MS = 24 * 60 * 60 * 1000;

function getFingerprint(inputPaths) {
  const inputStats = inputPaths.map((path) => statSync(join(rootDirectory, path)));
  return inputStats.map(({ mtimeMs, size }) => `${mtimeMs}:${size}`).join();
}

function findCachedEntryName() {
  try {
    const { entryName, inputPaths, fingerprint } = JSON.parse(readFileSync(manifestPath, 'utf8'));
    return getFingerprint(inputPaths) === fingerprint ? entryName : null;
  } catch {
    return null;
  }
}

/** Several processes may build at once. */
function writeFileAtomically(path, contents) {
  writeFileSync(`${path}.${process.pid}`, contents);
  renameSync(`${path}.${process.pid}`, path);
}

function deleteStaleChunks() {
  for (const path of readdirSync(cacheDirectory).map((name) => join(cacheDirectory, name))) {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > STALE_CHUNK_AGE_MS) rmSync(path, { force: true });
  }
}

async function buildBundle() {
  const { build } = require('esbuild');
  const { outputFiles, metafile } = await build({
    absWorkingDir: rootDirectory,
    entryPoints: [ENTRY_POINT],
    entryNames: '[name]-[hash]',
    outdir: cacheDirectory,
    outExtension: { '.js': '.mjs' },
    platform: 'node',
    format: 'esm',
    bundle: true,
    splitting: true,
    minifyWhitespace: true,
    metafile: true,
    write: false,
    external: ['sharp', 'sodium-native'],
    // Bundled CommonJS packages require Node's built-in modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
  mkdirSync(cacheDirectory, { recursive: true });
  for (const { path, contents } of outputFiles) writeFileAtomically(path, contents);
  deleteStaleChunks();

  const [entryPath] = Object.entries(metafile.outputs).find(
    ([, { entryPoint }]) => entryPoint === ENTRY_POINT,
  );
  const entryName = basename(entryPath);
  const sourcePaths = Object.keys(metafile.inputs).filter((path) => /^(cli|src)\//.test(path));
  const inputPaths = [...sourcePaths, 'cli/launch.cjs', 'package-lock.json'];
  const fingerprint = getFingerprint(inputPaths);
  writeFileAtomically(manifestPath, JSON.stringify({ entryName, inputPaths, fingerprint }));
  return entryName;
}

// `npm run` changes to the project root. INIT_CWD may also be inherited from an unrelated script.
if (process.env.npm_lifecycle_event === 'cli' && process.env.INIT_CWD)
  process.chdir(process.env.INIT_CWD);

void Promise.resolve(findCachedEntryName() ?? buildBundle()).then(
  (entryName) => import(pathToFileURL(join(cacheDirectory, entryName)).href),
);
