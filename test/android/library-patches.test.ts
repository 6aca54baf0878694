// The fakes of these libraries assume these changes to their Kotlin and Java.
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
  ['expo-file-system', 'does not serialize initialUri', /^\+.*Transient val initialUri/m],
  [
    'react-native-pdf',
    'stops its render thread before it frees a document',
    /^\+ +RenderBarrier\.stopRendering\(this\);\n\+ +super\.recycle\(\);/m,
  ],
  ['react-native-pdf', 'includes RenderBarrier', /^\+public final class RenderBarrier/m],
])('the patched %s %s', (packageName, _title, pattern) => {
  expect(readPatch(packageName)).toMatch(pattern);
});
