import type { Instruction } from '../../../services/self-test/check';
import type { CheckId, GuidedCheckId } from '../../../services/self-test/check-list';
import type { SkipReason } from '../../../services/self-test/check-result';

export const support = {
  title: 'Support',
  report: {
    title: 'Report a problem',
    // A noun, above the report's text.
    heading: 'Report',
    privacy:
      'This report holds no name, path or key, and Keepstick sends nothing by itself. Pass it on with a few words about what went wrong.',
    preparing: 'Preparing the report',
    share: 'Share',
    saved: 'Saved as {{fileName}}.',
  },
  selfTest: {
    title: 'Test this phone',
    locksVault: 'The vault locks first, and is not touched.',
    location: 'Storage to test',
    // These share a row with "Report a problem": keep them short.
    start: 'Start test',
    repeat: 'Test again',
    stop: 'Stop',
    guidedFooter: 'Tap each of these to run it. The rest run by themselves.',
    fingerprintPromptTitle: 'Test the fingerprint sensor',
    deletingFiles: 'Deleting the test files',
    filesRemain:
      'Test files are still in a folder whose name starts with “{{prefix}}”. Plug the drive in to delete them.',
  },
  group: {
    guided: 'With your help',
    crypto: 'Encryption',
    storage: 'Storage',
    media: 'Media',
  },
  summary: {
    ready: 'Ready to test',
    running: 'Testing',
    stopped: 'Test stopped',
    noneFailed: 'No test failed',
    failed_one: '{{count}} test failed',
    failed_other: '{{count}} tests failed',
    intro: 'It takes about a minute, uses its own files and keys, and never touches a vault.',
    // The next three count tests, and are shown in one line.
    passed_one: '{{count}} passed',
    passed_other: '{{count}} passed',
    skipped_one: '{{count}} skipped',
    skipped_other: '{{count}} skipped',
    pending_one: '{{count}} not run',
    pending_other: '{{count}} not run',
    progress: 'Test progress',
    // Captions of speeds: about 10 letters.
    writeSpeed: 'Write',
    readSpeed: 'Read',
  },
  // The state of one test.
  status: {
    pending: 'Not run',
    running: 'Running',
    passed: 'Passed',
    failed: 'Failed',
    skipped: 'Skipped',
  },
  // {{code}} is an English error code.
  result: {
    failed: 'Failed: {{code}}',
    failedFiles_one: 'Failed: {{code}} ({{count}} file)',
    failedFiles_other: 'Failed: {{code}} ({{count}} files)',
    processKilled: 'Failed: {{code}}. Keepstick was closed during this test.',
    seconds: '{{value}} s',
    milliseconds: '{{value}} ms',
  },
  // The names of the tests.
  check: {
    random: 'Random numbers',
    hash: 'Checksums',
    aead: 'Key encryption',
    secretStream: 'File encryption',
    argon2id: 'Password key',
    argon2idTime: 'Time to check a password',
    argumentLengths: 'Refusing bad input',
    textEncoding: 'Text in any script',
    fileNames: 'Exact file names',
    directories: 'Creating folders',
    reads: 'Reading',
    writes: 'Writing',
    renames: 'Renaming',
    deletions: 'Deleting',
    documentIds: 'Opening files directly',
    freeSpace: 'Free space',
    cacheBypass: 'Reading past the cache',
    callLatency: 'Time per operation',
    writeSpeed: 'Write speed',
    readSpeed: 'Read speed',
    photo: 'Photos',
    video: 'Videos',
    audio: 'Audio',
    pdfPreview: 'PDF previews',
    pdfMounts: 'Opening 20 PDFs quickly',
    faceDetection: 'Finding faces',
    textRecognition: 'Recognising text',
    skiaTile: 'Enhance and scan',
    inflate: 'ZIP archives',
    cachePurge: 'Clearing temporary files',
    fingerprint: 'Fingerprint',
    camera: 'Camera',
    background: 'Leaving the app',
    unplug: 'Unplugging the drive',
  } as const satisfies Record<CheckId, string>,
  hint: {
    fingerprint: 'Touch the sensor twice.',
    camera: 'Takes one photo and discards it.',
    background: 'Go to the home screen and come back.',
    unplug: 'Unplug the drive and plug it back in.',
  } as const satisfies Record<GuidedCheckId, string>,
  instruction: {
    leaveApp: 'Go to the home screen, wait two seconds, and open Keepstick again.',
    unplugDrive: 'Unplug the drive now.',
    replugDrive: 'Plug the drive back in.',
  } as const satisfies Record<Instruction, string>,
  skipped: {
    cacheNotBypassed:
      'Skipped. This phone reads new files from its cache, so the read speed may be too high.',
    cancelled: 'Skipped. The prompt was cancelled.',
    drawnFaceIgnored: 'Skipped. Face detection ran, but ignored the drawn face. Try it on a photo.',
    freeSpaceUnknown: 'Skipped. This storage does not report its free space.',
    noDrive: 'Skipped. This needs a USB drive.',
    noFingerprint: 'Skipped. No fingerprint is set up on this phone.',
    opaqueDocumentIds:
      'Skipped. This storage must list a folder first, so a large vault will be slower.',
    permissionDenied: 'Skipped. Camera access is turned off.',
    readOnly: 'Skipped. The drive is read-only.',
    vaultDirectory: 'Skipped. This folder is a vault. Choose another one to test.',
  } as const satisfies Record<SkipReason, string>,
} as const;
