import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { FULL_QUAD, getPolygonArea, mapQuad, moveCorner, type Quad } from '../../lib/scan/quad';
import { t } from '../../messages/translate';
import { editPages, type ScanDraft, type ScanPage } from '../../services/scan/scan-draft';
import { CornerEditor } from './CornerEditor';
import { useChangeDraft } from './use-change-draft';
import { usePagePreview } from './use-page-preview';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
/** Replaces the whole photo where no page was found in it. */
const INSET_QUAD = mapQuad(FULL_QUAD, ({ x, y }) => ({ x: 0.1 + 0.8 * x, y: 0.1 + 0.8 * y }));
const STEP = 0.01;
const MOVES = [
  { direction: 'left', distance: { x: -STEP, y: 0 } },
  { direction: 'up', distance: { x: 0, y: -STEP } },
  { direction: 'down', distance: { x: 0, y: STEP } },
  { direction: 'right', distance: { x: STEP, y: 0 } },
] as const;

interface CropStepProps {
  readonly draft: ScanDraft;
  readonly page: ScanPage;
  readonly onRetake: () => void;
  readonly onClose: () => void;
}

export function CropStep({ draft, page, onRetake, onClose }: CropStepProps): ReactElement {
  const changeDraft = useChangeDraft(draft.id);
  const { image, error } = usePagePreview(draft.id, page, 'photo');
  // The corner that the arrow buttons move, while they are shown.
  const [cornerIndex, setCornerIndex] = useState<number | null>(null);
  const [croppedCorners, setCroppedCorners] = useState(INSET_QUAD);
  const { corners } = page;
  const isWholePhoto = corners !== null && getPolygonArea(corners) === 1;
  useBackButton(onClose);

  function setCorners(nextCorners: Quad | null): void {
    if (nextCorners) changeDraft(editPages([page.id], { corners: nextCorners }));
  }

  function toggleWholePhoto(): void {
    if (corners && !isWholePhoto) setCroppedCorners(corners);
    setCorners(isWholePhoto ? croppedCorners : FULL_QUAD);
  }

  function renderContent(): ReactElement {
    if (error !== null) return <ErrorState title={t('scan.pageError')} error={error} />;
    if (!image || !corners) return <LoadingState label={t('scan.crop.loading')} />;
    return (
      <CornerEditor
        image={image}
        corners={corners}
        selectedIndex={cornerIndex}
        onChange={setCorners}
      />
    );
  }

  const footer = (
    <>
      {corners && cornerIndex !== null && (
        <View className="flex-row flex-wrap items-center justify-around gap-2">
          <Chip
            label={t(`scan.corner.${CORNER_NAMES[cornerIndex]!}`)}
            onPress={() => setCornerIndex((cornerIndex + 1) % 4)}
          />
          <View className="flex-row gap-2">
            {MOVES.map(({ direction, distance }) => (
              <IconButton
                key={direction}
                icon={`arrow-${direction}`}
                label={t(`scan.moveCorner.${direction}`)}
                onPress={() => setCorners(moveCorner(corners, cornerIndex, distance))}
              />
            ))}
          </View>
        </View>
      )}
      <View className="items-center">
        <Chip
          icon="maximize"
          label={t('scan.crop.wholePhoto')}
          isSelected={isWholePhoto}
          isDisabled={!corners}
          onPress={toggleWholePhoto}
        />
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={t('scan.crop.retake')}
          className="flex-1"
          onPress={onRetake}
        />
        <Button label={t('scan.crop.keep')} className="flex-1" onPress={onClose} />
      </View>
    </>
  );

  return (
    <MediaScreen
      title={t('scan.crop.title', { pageNumber: draft.pages.indexOf(page) + 1 })}
      subtitle={t('scan.crop.hint')}
      layout="stacked"
      onClose={onClose}
      actions={
        <IconButton
          variant="floating"
          icon="move"
          tone={cornerIndex === null ? 'primary' : 'accent'}
          label={cornerIndex === null ? t('scan.crop.showArrows') : t('scan.crop.hideArrows')}
          onPress={() => setCornerIndex(cornerIndex === null ? 0 : null)}
        />
      }
      footer={footer}
    >
      {renderContent()}
    </MediaScreen>
  );
}
