import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ActionCapsule } from '../../../components/controls/ActionCapsule';
import { Button } from '../../../components/controls/Button';
import { FloatingSurface } from '../../../components/layout/FloatingSurface';
import { ViewOnlyNotice } from '../../../components/items/ViewOnlyNotice';
import { MediaScreen } from '../../../components/layout/MediaScreen';
import { Notice } from '../../../components/feedback/Notice';
import { Spinner } from '../../../components/feedback/Spinner';
import { Text } from '../../../components/primitives/Text';
import { ZoomablePhoto } from '../../../components/zoom/ZoomablePhoto';
import { useAsyncAction } from '../../../hooks/feedback/use-async-action';
import { useBackButton } from '../../../hooks/navigation/use-back-button';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useItem } from '../../../hooks/vault/use-item';
import { useLayoutSize } from '../../../hooks/layout/use-layout-size';
import { useLoadState } from '../../../hooks/vault/use-load-state';
import { useSession } from '../../../hooks/session/use-session';
import {
  useVaultNavigation,
  type VaultScreenProps,
} from '../../../hooks/navigation/use-vault-navigation';
import { useZoomState } from '../../../components/zoom/use-zoom-state';
import { getPixelCount } from '../../../lib/catalog/duplicates/duplicate-groups';
import type { Box } from '../../../lib/media/box-geometry';
import { toStoredBox } from '../../../lib/media/rotation';
import { t } from '../../../messages/translate';
import type { Item } from '../../../lib/vault';
import { addFace } from '../../../services/faces/face-operations';
import { BoxButtons } from '../BoxButtons';
import { BoxEditor } from '../BoxEditor';
import { MissingPhotoScreen } from '../MissingPhotoScreen';
import { ZoomButton } from '../ZoomButton';
import { createFaceDraft, getPhotoFrame, type FaceDraft } from './face-draft';
import { FaceButton } from './FaceButton';
import { FaceOutline } from './FaceOutline';
import { useFaceActions } from './use-face-actions';
import { useFaceDetection, usePhotoFaces } from './use-photo-faces';

function getStatusText(item: Item, faceCount: number, isBusy: boolean): string {
  if (isBusy) return t('people.faces.detecting');
  if (faceCount > 0) return t('people.faces.faceCount', { count: faceCount });
  return item.isFaceScanned ? t('people.scan.noneFound') : t('people.scan.notScanned');
}

function PhotoFaces({ item }: { readonly item: Item }): ReactElement {
  const { vault } = useSession();
  const navigation = useVaultNavigation();
  const zoomState = useZoomState();
  const isWritable = useIsWritable();
  const isLoading = useLoadState() === 'loading';
  const faces = usePhotoFaces(item);
  const detection = useFaceDetection(item);
  const saving = useAsyncAction();
  const { editFace } = useFaceActions();
  const [viewport, handleLayout] = useLayoutSize();
  const [draft, setDraft] = useState<FaceDraft | null>(null);
  const setDraftBox = (box: Box): void => setDraft(draft && { ...draft, box });
  const isBusy = detection.isDetecting || isLoading;

  async function saveDraft({ box }: FaceDraft): Promise<void> {
    const face = await addFace(vault, item.id, toStoredBox(box, item.rotation));
    setDraft(null);
    editFace(face);
  }

  function discardDraft(): void {
    setDraft(null);
    saving.clearError();
  }
  useBackButton(draft && discardDraft);

  const draftControls = draft && (
    <>
      {saving.errorMessage !== null && <Notice variant="danger" message={saving.errorMessage} />}
      <FloatingSurface className="gap-3 p-4.5">
        <Text variant="footnote" tone="secondary" className="text-center">
          {t('people.faces.boxHint')}
        </Text>
        <BoxButtons box={draft.box} onChange={setDraftBox} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label={t('common.cancel')}
            className="grow"
            onPress={discardDraft}
          />
          <Button
            label={t('people.faces.addBox')}
            isBusy={saving.isRunning}
            className="grow"
            onPress={() => saving.runAction(() => saveDraft(draft))}
          />
        </View>
      </FloatingSurface>
    </>
  );

  const controls = (
    <>
      <ViewOnlyNotice />
      {detection.errorMessage !== null && (
        <Notice
          variant="danger"
          message={detection.errorMessage}
          action={{ label: t('common.tryAgain'), onPress: detection.startDetection }}
        />
      )}
      <View className="min-h-24 justify-center">
        {faces.length > 0 && (
          <ScrollView
            horizontal
            className="-mx-3"
            contentContainerClassName="grow justify-center px-3"
          >
            {faces.map(({ face, name, number }) => (
              <FaceButton
                key={face.id}
                face={face}
                caption={name ?? t('people.faces.addName')}
                label={name ?? t('people.faces.addNameLabel', { number })}
                tone={name === undefined ? 'secondary' : 'primary'}
                onPress={() => editFace(face)}
              />
            ))}
          </ScrollView>
        )}
        {faces.length === 0 && isBusy && <Spinner size="large" />}
        {faces.length === 0 && !isBusy && isWritable && detection.errorMessage === null && (
          <Text variant="secondary" tone="secondary" className="px-6 text-center">
            {t('people.faces.emptyHint')}
          </Text>
        )}
      </View>
      <ActionCapsule
        actions={[
          {
            icon: 'plus-square',
            label: t('people.faces.addFace'),
            isDisabled: !isWritable || getPixelCount(item) === 0,
            onPress: () => setDraft(viewport && createFaceDraft(item, viewport, zoomState)),
          },
          {
            icon: 'refresh-cw',
            label: t('people.faces.detectAgain'),
            isDisabled: !isWritable || isBusy,
            onPress: detection.startDetection,
          },
          {
            icon: 'users',
            label: t('people.list.title'),
            onPress: () => navigation.push('People'),
          },
        ]}
      />
    </>
  );

  return (
    <MediaScreen
      title={draft ? t('people.faces.addFace') : t('people.faces.title')}
      subtitle={
        draft || detection.errorMessage ? undefined : getStatusText(item, faces.length, isBusy)
      }
      layout="stacked"
      onClose={draft ? discardDraft : () => navigation.goBack()}
      actions={!draft && <ZoomButton zoomState={zoomState} />}
      footer={draftControls ?? controls}
    >
      <View className="flex-1" onLayout={handleLayout}>
        <ZoomablePhoto item={item} zoomState={zoomState} isGestureEnabled={!draft}>
          {(contentSize) =>
            faces.map(({ face, box, name, number }) => (
              <FaceOutline
                key={face.id}
                box={box}
                name={name}
                label={
                  name === undefined
                    ? t('people.faces.unnamedLabel', { number })
                    : t('people.faces.namedLabel', { number, name })
                }
                contentSize={contentSize}
                zoomState={zoomState}
                onPress={() => editFace(face)}
              />
            ))
          }
        </ZoomablePhoto>
        {draft && viewport && (
          <BoxEditor
            box={draft.box}
            frame={getPhotoFrame(item, viewport, draft.transform)}
            onChange={setDraftBox}
          />
        )}
      </View>
    </MediaScreen>
  );
}

export function FacesScreen({ route }: VaultScreenProps<'Faces'>): ReactElement {
  const item = useItem(route.params.itemId);
  return item ? <PhotoFaces item={item} /> : <MissingPhotoScreen title={t('people.faces.title')} />;
}
