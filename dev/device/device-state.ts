import type { PermissionName, ScreenOrientation } from '../../src/ports/device';
import type { Unsubscribe } from '../../src/ports/unsubscribe';

export const DRIVE_IDS = ['driveA', 'driveB'] as const;
/** `documents` is the phone's shared storage: it needs a grant, and is not removable. */
export const VOLUME_IDS = [...DRIVE_IDS, 'documents'] as const;
export type VolumeId = (typeof VOLUME_IDS)[number];

export const VOLUME_LABELS: Record<VolumeId, string> = {
  driveA: 'USB drive A',
  driveB: 'USB drive B',
  documents: 'Phone documents',
};

export interface DriveState {
  readonly isPlugged: boolean;
  readonly isReadOnly: boolean;
  /** Set by the directory prompt. */
  readonly isGranted: boolean;
  /** Growth consumes it and deletion adds to it. Null leaves only the browser's quota. */
  readonly freeBytes: number | null;
  /** The last part of `freeBytes`, which a counterfeit drive stores as zeros. */
  readonly fakeBytes?: number;
  /** Added to every read and write of a file. */
  readonly latencyMs: number;
  /** Holds every read and write of a file until it is false again. */
  readonly isStalled?: boolean;
  /** The write that exceeds this count is torn, and unplugs the drive. */
  readonly bytesUntilUnplug: number | null;
  /** Incremented by each unplug, which invalidates open handles. */
  readonly unplugCount: number;
}

export interface DeviceState {
  readonly drives: Readonly<Record<VolumeId, DriveState>>;
  /** A further drive, which has failed its file system check. */
  readonly hasUnmountableDrive: boolean;
  readonly fingerprintCount: number;
  readonly isLowRam: boolean;
  /** The phone's free space while nothing is staged. Null leaves only the browser's quota. */
  readonly stagingCapacityBytes: number | null;
  readonly deniedPermissions: readonly PermissionName[];
  /** Files that are picked or shared now belong to a cloud provider. */
  readonly isSourceInCloud: boolean;
  readonly isInBackground: boolean;
  readonly isScreenOff: boolean;
  readonly isScreenKeptOn: boolean;
  /** The app's request, which the workbench's phone frame follows. */
  readonly lockedOrientation: ScreenOrientation | null;
  /** Number of open pickers, prompts and share sheets. */
  readonly systemUiCount: number;
}

type StateListener = (state: DeviceState, previousState: DeviceState) => void;

const STORAGE_KEY = 'dev.deviceState';

const INITIAL_DRIVE: DriveState = {
  isPlugged: true,
  isReadOnly: false,
  isGranted: false,
  freeBytes: null,
  latencyMs: 0,
  bytesUntilUnplug: null,
  unplugCount: 0,
};

const listeners = new Set<StateListener>();

let state: DeviceState = {
  drives: {
    driveA: INITIAL_DRIVE,
    driveB: { ...INITIAL_DRIVE, isPlugged: false },
    documents: INITIAL_DRIVE,
  },
  hasUnmountableDrive: false,
  fingerprintCount: 0,
  isLowRam: false,
  stagingCapacityBytes: null,
  deniedPermissions: [],
  isSourceInCloud: false,
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DeviceState>),
  // A page load is a process start, which is always in the foreground.
  isInBackground: false,
  isScreenOff: false,
  isScreenKeptOn: false,
  lockedOrientation: null,
  systemUiCount: 0,
};

export function getDeviceState(): DeviceState {
  return state;
}

export function subscribeToDevice(listener: StateListener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function updateDevice(patch: Partial<DeviceState>): void {
  const previousState = state;
  const nextState = { ...state, ...patch };
  state = nextState;
  localStorage.setItem(STORAGE_KEY, JSON.stringify(nextState));
  for (const listener of [...listeners]) listener(nextState, previousState);
}

export function setPermissionDenied(name: PermissionName, isDenied: boolean): void {
  const otherNames = state.deniedPermissions.filter((other) => other !== name);
  updateDevice({ deniedPermissions: isDenied ? [...otherNames, name] : otherNames });
}

export function updateDrive(
  volumeId: VolumeId,
  patch: Partial<Omit<DriveState, 'unplugCount'>>,
): void {
  const drive = state.drives[volumeId];
  const unplugCount = drive.unplugCount + (patch.isPlugged === false ? 1 : 0);
  updateDevice({ drives: { ...state.drives, [volumeId]: { ...drive, ...patch, unplugCount } } });
}
