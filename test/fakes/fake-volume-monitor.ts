import type {
  AccessState,
  StorageLocation,
  VolumeEvent,
  VolumeMonitor,
} from '../../src/ports/volume-monitor';
import { FakeVaultStorage } from './fake-vault-storage';

export const DRIVE_LOCATION = {
  uri: 'fake://drive',
  label: 'USB drive',
  kind: 'drive',
  volumeId: 'drive',
} as const;

/** One removable drive, and the phone's private storage. */
export class FakeVolumeMonitor implements VolumeMonitor {
  readonly drive = new FakeVaultStorage();
  readonly phone = new FakeVaultStorage();
  isGranted = true;
  readonly listeners = new Set<(event: VolumeEvent) => void>();

  setPlugged(isPlugged: boolean, volumeId: string | null = DRIVE_LOCATION.volumeId) {
    if (isPlugged) this.drive.reinsertDrive();
    else this.drive.removeDrive();
    this.emitEvent({ type: isPlugged ? 'mounted' : 'removed', volumeId });
  }

  emitEvent(event: VolumeEvent) {
    for (const listener of [...this.listeners]) listener(event);
  }

  subscribe(listener: (event: VolumeEvent) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async listVolumes() {
    const { volumeId: id, label } = DRIVE_LOCATION;
    return this.drive.isRemoved ? [] : [{ id, label, isReadOnly: this.drive.isReadOnly }];
  }

  async hasUnmountedDrive() {
    return false;
  }

  async requestDirectory() {
    this.isGranted = true;
    return DRIVE_LOCATION;
  }

  getPhoneLocation(): StorageLocation {
    return { uri: 'fake://phone', label: 'Phone storage', kind: 'phone', volumeId: null };
  }

  getVolumePath({ kind, label, uri }: StorageLocation) {
    const directoryPath = uri.split('/').slice(3).join('/');
    return kind === 'phone' ? null : { volumeLabel: label, directoryPath };
  }

  async getAccessState({ kind }: StorageLocation): Promise<AccessState> {
    if (kind === 'phone') return 'writable';
    if (this.drive.isRemoved) return 'driveRemoved';
    if (!this.isGranted) return 'accessRevoked';
    return this.drive.isReadOnly ? 'readOnly' : 'writable';
  }

  openStorage({ kind }: StorageLocation) {
    return kind === 'phone' ? this.phone : this.drive;
  }
}
