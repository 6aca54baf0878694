import { cpSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, type Element } from '@xmldom/xmldom';

import { createTempDirectory } from '../support/directories';
import { PROJECT_ROOT, runCommand } from './native-check';

export function runExpo(commandArguments: readonly string[], cwd = PROJECT_ROOT): Promise<string> {
  return runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
  });
}

/** Prebuilds a copy of the project, because prebuild rewrites package.json. Returns `android/`. */
export async function prebuildProjectCopy(): Promise<string> {
  // Outside the project, where Metro and Jest do not index its package.json.
  const copyDirectory = createTempDirectory();
  process.once('exit', () => rmSync(copyDirectory, { recursive: true, force: true }));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(copyDirectory, 'node_modules'));
  await runExpo(['prebuild', '--platform', 'android', '--no-install'], copyDirectory);
  return path.join(copyDirectory, 'android');
}

async function runAutolinking(command: string) {
  const scriptPath = require.resolve('expo/bin/autolinking');
  return JSON.parse(
    await runCommand(process.execPath, [scriptPath, command, '--platform', 'android', '--json']),
  );
}

interface GradleProject {
  readonly name: string;
  readonly sourceDir: string;
  /** Present if the package ships a compiled library. */
  readonly publication?: unknown;
}

/** The Gradle projects that Expo's and React Native's autolinking add to the app. */
export async function listLinkedLibraries() {
  const expoConfig: {
    modules: { projects: GradleProject[] }[];
    configuration?: { buildFromSource?: string[] };
  } = await runAutolinking('resolve');
  const reactNativeConfig: {
    dependencies: Record<string, { platforms: { android: GradleProject } }>;
  } = await runAutolinking('react-native-config');
  return [
    ...expoConfig.modules.flatMap(({ projects }) => projects),
    ...Object.values(reactNativeConfig.dependencies).map(({ platforms }) => platforms.android),
  ].map(({ name, sourceDir, publication }) => ({
    directory: path.relative(PROJECT_ROOT, sourceDir),
    isPrebuilt: Boolean(publication) && !expoConfig.configuration?.buildFromSource?.includes(name),
  }));
}

export function readXml(filePath: string): Element {
  return new DOMParser().parseFromString(readFileSync(filePath, 'utf8'), 'text/xml')
    .documentElement!;
}

/** The manifests of a Gradle project's source sets, except those of its tests. */
export function readManifests(projectDirectory: string) {
  const sourceRoot = path.resolve(PROJECT_ROOT, projectDirectory, 'src');
  return readdirSync(sourceRoot, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /^(?!test|androidTest)[^/]+\/AndroidManifest\w*\.xml$/.test(filePath))
    .map((filePath) => ({
      filePath: path.join(sourceRoot, filePath),
      sourceSet: path.dirname(filePath),
      root: readXml(path.join(sourceRoot, filePath)),
    }));
}
