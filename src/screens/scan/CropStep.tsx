import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { FULL_QUAD, getPolygonArea, moveCorner, type Quad } from '../../lib/scan/quad';
import { editPages, type ScanDraft, type ScanPage } from '../../services/scan/scan-draft';
import { CornerEditor } from './CornerEditor';
import { useChangeDraft } from './use-change-draft';
import { usePagePreview } from './use-page-preview';

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
const STEP = 0.01;
const MOVES = [
  { icon: 'arrow-left', label: 'Move corner left', distance: { x: -STEP, y: 0 } },
  { icon: 'arrow-up', label: 'Move corner up', distance: { x: 0, y: -STEP } },
  { icon: 'arrow-down', label: 'Move corner down', distance: { x: 0, y: STEP } },
  { icon: 'arrow-right', label: 'Move corner right', distance: { x: STEP, y: 0 } },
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
  const [croppedCorners, setCroppedCorners] = useState<Quad | null>(null);
  const { corners } = page;
  const isWholePhoto = corners !== null && getPolygonArea(corners) === 1;
  useBackButton(onClose);

  function setCorners(nextCorners: Quad | null): void {
    if (nextCorners) changeDraft(editPages([page.id], { corners: nextCorners }));
  }

  function toggleWholePhoto(): void {
    if (!isWholePhoto) setCroppedCorners(corners);
    setCorners(isWholePhoto ? croppedCorners : FULL_QUAD);
  }

  function renderContent(): ReactElement {
    if (error !== null) return <ErrorState title="This page cannot be shown" error={error} />;
    if (!image || !corners) return <LoadingState label="Finding the page" />;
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
        <View className="flex-row flex-wrap items-center justify-end gap-2">
          <View className="mr-auto">
            <Chip
              label={CORNER_NAMES[cornerIndex]!}
              onPress={() => setCornerIndex((cornerIndex + 1) % 4)}
            />
          </View>
          {MOVES.map(({ distance, ...button }) => (
            <IconButton
              key={button.label}
              {...button}
              onPress={() => setCorners(moveCorner(corners, cornerIndex, distance))}
            />
          ))}
        </View>
      )}
      <View className="items-center">
        <Chip
          icon="maximize"
          label="Whole photo"
          isSelected={isWholePhoto}
          isDisabled={!corners}
          onPress={toggleWholePhoto}
        />
      </View>
      <View className="flex-row gap-3">
        <Button variant="secondary" label="Retake" className="flex-1" onPress={onRetake} />
        <Button label="Keep page" className="flex-1" onPress={onClose} />
      </View>
    </>
  );

  return (
    <MediaScreen
      title={`Crop page ${draft.pages.indexOf(page) + 1}`}
      subtitle="Drag a corner to adjust it"
      layout="stacked"
      onClose={onClose}
      actions={
        <IconButton
          variant="floating"
          icon="move"
          tone={cornerIndex === null ? 'primary' : 'accent'}
          label={cornerIndex === null ? 'Show arrow buttons' : 'Hide arrow buttons'}
          onPress={() => setCornerIndex(cornerIndex === null ? 0 : null)}
        />
      }
      footer={footer}
    >
      {renderContent()}
    </MediaScreen>
  );
}
