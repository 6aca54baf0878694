import { screen, waitFor } from '@testing-library/react-native';
import { phone } from './fake-phone';

/** These are encrypted. */
const isJournalPath = (path: string) => path.includes('/staging/operations/');

export const listJournalFiles = () =>
  phone.native.privateStorage.listFilePaths().filter(isJournalPath);

export function listPlaintextFiles() {
  const files = phone.native.privateStorage;
  const paths = files
    .listFilePaths()
    .filter((path) => !path.includes('ExponentAsset') && !isJournalPath(path));
  return paths.map((path) => ({ path, sizeBytes: files.findPath(path)!.bytes.length }));
}

/** Waits until a recording can be stopped and its file has more than a header. */
export async function waitForSamples() {
  await screen.findByRole('button', { name: /^Stop/, disabled: false });
  await waitFor(() =>
    expect(listPlaintextFiles().some(({ sizeBytes }) => sizeBytes > 5000)).toBe(true),
  );
}
