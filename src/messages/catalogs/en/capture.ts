import type { CaptureKind } from '../../../services/capture/capture';

// A capture is a photo, a video or a sound recording that was made in the app.
export const capture = {
  // `name` is that of a folder or of the vault.
  destination: 'Saves to {{name}}',
  // Ends a file name: "Video 2027-01-07 09.26.53 (unfinished).mp4".
  unfinishedLabel: 'unfinished',
  camera: {
    title: 'Camera',
    failedTitle: 'The camera did not start',
    failedMessage: 'Close any other app that is using it.',
    switchCamera: 'Switch camera',
    mode: 'Mode',
    muted: 'No sound: microphone access is off.',
    openLast: 'Open last capture',
    saving: 'Saving',
    // One letter on the flash icon, for "automatic".
    autoFlashBadge: 'A',
  },
  mode: { photo: 'Photo', video: 'Video' },
  flash: { off: 'Flash off', auto: 'Flash auto', on: 'Flash on' },
  shutter: { photo: 'Take photo', video: 'Start recording', recording: 'Stop recording' },
  permission: {
    // Android's settings, not the app's.
    openSettings: 'Open Settings',
    camera: {
      waiting: 'Waiting for camera access',
      title: 'Camera access is off',
      message:
        'Keepstick needs the camera to take photos and videos. They go straight into your vault, never to the phone’s gallery.',
    },
    microphone: {
      waiting: 'Waiting for microphone access',
      title: 'Microphone access is off',
      message:
        'Keepstick needs the microphone to record sound. Recordings are kept only in your vault.',
    },
  },
  trace: {
    // The camera with an earlier photo laid over it, like tracing paper, to take the same view again.
    title: 'Trace',
    sourceDeleted: 'The earlier photo was deleted',
    holdUpright: 'Hold the phone upright',
    turnSideways: 'Turn the phone sideways',
    thumbnailOverlay:
      'This phone cannot show the earlier photo’s format, so the overlay is its thumbnail.',
    noOverlay: 'This phone cannot show the earlier photo’s format, so there is no overlay.',
    compare: 'Compare',
    opacity: 'Opacity',
    overlay: 'Earlier photo',
  },
  recorder: {
    // The sound recorder.
    title: 'Recorder',
    level: 'Sound level',
    // Verbs below round buttons: about 10 letters each.
    record: 'Record',
    stop: 'Stop',
    pause: 'Pause',
    resume: 'Resume',
    stoppedEarly: 'Recording stopped early. This phone may be almost full.',
    stored: 'The recording ({{duration}}, {{size}}) is in your vault.',
    discard: 'Discard',
  },
  recorderStatus: {
    idle: 'Ready to record',
    starting: 'Starting',
    recording: 'Recording',
    paused: 'Paused',
    stopping: 'Saving',
  },
  saved: { video: 'Video saved', audio: 'Recording saved' },
  failed: {
    photo: 'No photo was captured. Try again.',
    video: 'No video was captured. Try again.',
    audio: 'No recording was captured. Try again.',
  } as const satisfies Record<CaptureKind, string>,
  unplayable: {
    video: 'The video was not finished and cannot be played. It is in your vault as a file.',
    audio: 'The recording was not finished and cannot be played. It is in your vault as a file.',
  },
  deferred: {
    photo: 'The photo is safe on this phone and moves to the vault at the next unlock.',
    video: 'The video is safe on this phone and moves to the vault at the next unlock.',
    audio: 'The recording is safe on this phone and moves to the vault at the next unlock.',
  } as const satisfies Record<CaptureKind, string>,
  storage: {
    driveFull: 'Drive full.',
    driveFailed: 'The drive could not be written.',
    phoneFull: 'This phone has no free space to record. Free some first.',
  },
  unsavedPhoto: {
    title: 'This photo is not saved yet',
    message:
      'Neither the drive nor this phone has room for it. Delete some items permanently before you leave Keepstick; it is saved when the vault locks.',
    postpone: 'Make room first',
  },
  lock: {
    savedMessage: 'The vault locked. What you recorded was kept as {{name}}.',
    failedMessage: 'The vault locked before your capture could be saved.',
  },
  failedOnLock: {
    photo: 'No photo was saved',
    video: 'No video was saved',
    audio: 'No recording was saved',
  } as const satisfies Record<CaptureKind, string>,
  unfinished: { video: 'Unfinished video kept', audio: 'Unfinished recording kept' },
  recovered: { video: 'Video recovered', audio: 'Recording recovered' },
  recovery: {
    unfinishedMessage:
      'Recording was interrupted, and the file cannot be played. It is in your vault as {{name}}; export it to try a repair tool.',
    recoveredMessage:
      'Recording was interrupted, so its last moments may be missing. It is in your vault as {{name}}.',
    empty: 'Recording was interrupted before anything was recorded.',
    failed: 'Some captures are still on this phone, waiting for the next unlock.',
    moved_one: '{{count}} capture moved from this phone to the vault',
    moved_other: '{{count}} captures moved from this phone to the vault',
  },
} as const;
