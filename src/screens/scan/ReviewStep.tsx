import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionCapsule } from '../../components/controls/ActionCapsule';
import { Button } from '../../components/controls/Button';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { ViewOnlyNotice } from '../../components/items/ViewOnlyNotice';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { PrivateImage } from '../../components/media/PrivateImage';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { t } from '../../messages/translate';
import type { ScanDraft } from '../../services/scan/scan-draft';
import { PageStrip } from './PageStrip';
import { usePagePreview } from './use-page-preview';
import { useReviewActions } from './use-review-actions';

interface ReviewStepProps {
  readonly draft: ScanDraft;
  readonly pageIndex: number;
  readonly onSelect: (pageIndex: number) => void;
  readonly onCrop: (pageId: string) => void;
  readonly onRetake: (pageId: string) => void;
  readonly onAddPage: () => void;
}

function PagePreview({ draft, pageIndex }: ReviewStepProps): ReactElement {
  const { image, error } = usePagePreview(draft.id, draft.pages[pageIndex]!, 'page');
  if (error !== null) return <ErrorState title={t('scan.pageError')} error={error} />;
  if (!image) return <LoadingState label={t('scan.review.loading')} />;
  return (
    <View className="mx-3 my-1 flex-1">
      <PrivateImage
        uri={image.uri}
        label={t('scan.review.preview', { pageNumber: pageIndex + 1 })}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function ReviewStep(props: ReviewStepProps): ReactElement {
  const { draft, pageIndex, onSelect, onCrop, onRetake, onAddPage } = props;
  const navigation = useVaultNavigation();
  const isWritable = useIsWritable();
  const actions = useReviewActions(draft, pageIndex, onSelect);
  const pageId = draft.pages[pageIndex]!.id;
  const pageCount = draft.pages.length;

  const footer = (
    <>
      <ViewOnlyNotice />
      <View>
        <PageStrip draft={draft} pageIndex={pageIndex} onSelect={onSelect} />
      </View>
      <ActionCapsule
        actions={[
          { icon: 'crop', label: t('scan.review.crop'), onPress: () => onCrop(pageId) },
          { icon: 'rotate-cw', label: t('common.rotate'), onPress: actions.rotatePage },
          { icon: 'droplet', label: t('scan.review.colors'), onPress: actions.chooseFilter },
          {
            icon: 'repeat',
            label: t('common.move'),
            isDisabled: pageCount === 1,
            onPress: actions.chooseMove,
          },
          {
            icon: 'trash-2',
            label: t('scan.review.remove'),
            isDestructive: true,
            onPress: actions.deletePage,
          },
        ]}
      />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          icon="plus"
          label={t('scan.review.addPage')}
          className="flex-1"
          onPress={onAddPage}
        />
        <Button
          label={t('scan.review.savePdf')}
          isDisabled={!isWritable}
          className="flex-1"
          onPress={actions.savePdf}
        />
      </View>
    </>
  );

  return (
    <MediaScreen
      title={t('scan.title')}
      subtitle={t('scan.review.pagePosition', { pageNumber: pageIndex + 1, pageCount })}
      layout="stacked"
      onClose={() => navigation.goBack()}
      onOpenMenu={() => actions.showMenu(() => onRetake(pageId))}
      footer={footer}
    >
      <PagePreview {...props} />
    </MediaScreen>
  );
}
