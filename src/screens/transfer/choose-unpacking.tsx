import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { formatBytes, formatCount, formatNumber } from '../../messages/format';
import { describeUnmatchedSidecars } from '../../messages/archive-messages';
import { getErrorMessage } from '../../messages/error-message';
import { describeShortage } from '../../messages/operation-messages';
import { isArchiveFile, UnpackError } from '../../services/archive/open-archives';
import { previewArchives, type ArchivePreview } from '../../services/archive/preview-archives';
import type { ImportRequest } from '../../services/import/import-entry';
import { getDocumentCache } from '../../services/takeout/read-documents';
import { chooseOption } from '../backup/choose-backup';
import type { SessionFlowHost } from '../backup/flow-host';
import { InfoSection } from '../viewer/InfoSection';

interface PreviewProps {
  readonly preview: ArchivePreview;
  readonly onClose: (isConfirmed: boolean) => void;
}

function formatUnlessZero(count: number): string | null {
  return count > 0 ? formatNumber(count) : null;
}

function PreviewContent({ preview, onClose }: PreviewProps): ReactElement {
  const { requiredBytes, freeBytes } = preview;
  const lacksSpace = freeBytes !== null && freeBytes < requiredBytes;
  const unmatchedMessage = describeUnmatchedSidecars(preview.unmatchedCount);
  return (
    <View className="gap-3 px-6 pb-2 pt-2">
      <InfoSection
        title="Contents"
        facts={[
          { label: 'Photos', value: formatNumber(preview.photoCount) },
          { label: 'Videos', value: formatNumber(preview.videoCount) },
          { label: 'Other files', value: formatUnlessZero(preview.otherCount) },
          {
            label: 'Of these, for Recently deleted',
            value: formatUnlessZero(preview.deletedCount),
          },
          { label: 'Albums', value: formatNumber(preview.albumCount) },
          { label: 'Skipped files', value: formatNumber(preview.skippedCount) },
          { label: 'Space needed', value: formatBytes(requiredBytes) },
        ]}
      />
      {unmatchedMessage && <Notice message={unmatchedMessage} />}
      {lacksSpace && (
        <Notice
          variant="danger"
          message={`The drive does not have enough space. ${describeShortage(requiredBytes, freeBytes)}`}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Cancel"
          variant="secondary"
          onPress={() => onClose(false)}
          className="grow"
        />
        <Button
          label="Import"
          isDisabled={lacksSpace}
          onPress={() => onClose(true)}
          className="grow"
        />
      </View>
    </View>
  );
}

async function confirmPreview(
  { session, platform, sheets }: SessionFlowHost,
  request: ImportRequest,
): Promise<ImportRequest | null> {
  const { vault } = session;
  const dependencies = { ...platform, vault, documentCache: getDocumentCache(session) };
  const preview = await session.runOperation({ title: 'findingFiles' }, (context) =>
    previewArchives(dependencies, request, context),
  );
  const isConfirmed = await sheets.showSheet<boolean>({ title: 'Ready to import' }, (onClose) => (
    <PreviewContent preview={preview} onClose={onClose} />
  ));
  return isConfirmed ? preview.request : null;
}

/** Asks whether to unpack the request's ZIP files. Resolves to what to import, or null to cancel. */
export async function chooseUnpacking(
  host: SessionFlowHost,
  request: ImportRequest,
): Promise<ImportRequest | null> {
  const archiveCount = request.files?.filter(isArchiveFile).length;
  if (!archiveCount) return request;
  const option = await chooseOption(
    host,
    `Unpack ${formatCount(archiveCount, 'ZIP file')}?`,
    [
      {
        icon: 'package',
        label: 'Unpack',
        description: 'Imports the photos, videos and other files inside.',
        isUnpacking: true,
      },
      {
        icon: 'archive',
        label: 'Keep zipped',
        description: 'Stores each ZIP file as one item.',
        isUnpacking: false,
      },
    ] as const,
    'Choose all parts of a Google Takeout together, so that its dates and albums are complete.',
  );
  if (!option?.isUnpacking) return option && request;
  return confirmPreview(host, request).catch(async (error: unknown) => {
    if (!(error instanceof UnpackError)) throw error;
    const options = [{ icon: 'check', label: 'OK' }] as const;
    await chooseOption(host, 'Nothing was imported', options, getErrorMessage(error));
    return null;
  });
}
