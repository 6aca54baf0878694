// The fake camera and players assume these changes to the libraries' Kotlin.
import { readdirSync, readFileSync } from 'node:fs';

function readPatch(packageName: string) {
  const fileName = readdirSync('patches').find((name) => name.startsWith(`${packageName}+`));
  return readFileSync(`patches/${fileName}`, 'utf8');
}

test.each([
  ['expo-audio', 'seeks in ADTS', /^\+.*setConstantBitrateSeekingEnabled\(true\)/m],
  ['expo-audio', 'pauses no recorder by itself', /^-.*recorder\.pauseRecording\(\)/m],
  ['expo-audio', 'resumes no recorder by itself', /^-.*recorder\.record\(\)/m],
  ['expo-camera', 'records outside the cache', /^\+.*view\.record\(.*persistentFilesDirectory/m],
])('the patched %s %s', (packageName, _title, pattern) => {
  expect(readPatch(packageName)).toMatch(pattern);
});
