import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { formatBytes, formatNumber } from '../../messages/format';
import { describeUnmatchedSidecars } from '../../messages/import-messages';
import { getErrorMessage } from '../../messages/error-message';
import { describeShortage } from '../../messages/operation-messages';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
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
        title={t('importing.preview.contents')}
        facts={[
          { label: t('importing.preview.photos'), value: formatNumber(preview.photoCount) },
          { label: t('importing.preview.videos'), value: formatNumber(preview.videoCount) },
          { label: t('importing.preview.otherFiles'), value: formatUnlessZero(preview.otherCount) },
          {
            label: t('importing.preview.deleted'),
            value: formatUnlessZero(preview.deletedCount),
          },
          { label: t('common.albums'), value: formatNumber(preview.albumCount) },
          { label: t('importing.preview.skippedFiles'), value: formatNumber(preview.skippedCount) },
          { label: t('importing.preview.requiredSpace'), value: formatBytes(requiredBytes) },
        ]}
      />
      {unmatchedMessage && <Notice message={unmatchedMessage} />}
      {lacksSpace && (
        <Notice
          variant="danger"
          message={joinSentences([
            t('importing.preview.noSpace'),
            describeShortage(requiredBytes, freeBytes),
          ])}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => onClose(false)}
          className="grow"
        />
        <Button
          label={t('common.import')}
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
  const isConfirmed = await sheets.showSheet<boolean>(
    { title: t('importing.preview.title') },
    (onClose) => <PreviewContent preview={preview} onClose={onClose} />,
  );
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
    t('importing.unpacking.question', { count: archiveCount }),
    [
      {
        icon: 'package',
        label: t('importing.unpacking.unpack'),
        description: t('importing.unpacking.unpackDescription'),
        isUnpacking: true,
      },
      {
        icon: 'archive',
        label: t('importing.unpacking.keep'),
        description: t('importing.unpacking.keepDescription'),
        isUnpacking: false,
      },
    ] as const,
    t('importing.unpacking.takeoutHint'),
  );
  if (!option?.isUnpacking) return option && request;
  return confirmPreview(host, request).catch(async (error: unknown) => {
    if (!(error instanceof UnpackError)) throw error;
    const options = [{ icon: 'check', label: t('importing.unpacking.acknowledge') }] as const;
    await chooseOption(
      host,
      t('importing.unpacking.failureTitle'),
      options,
      getErrorMessage(error),
    );
    return null;
  });
}
