import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { FloatingSurface } from '../../../components/layout/FloatingSurface';
import { IconButton } from '../../../components/controls/IconButton';
import { ViewOnlyNotice } from '../../../components/items/ViewOnlyNotice';
import { MediaScreen } from '../../../components/layout/MediaScreen';
import { useBackButton } from '../../../hooks/navigation/use-back-button';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useSheets } from '../../../components/sheets/use-sheets';
import { useVaultNavigation } from '../../../hooks/navigation/use-vault-navigation';
import { NEUTRAL_GAINS } from '../../../lib/media/enhance/color-cast';
import type { Adjustments } from '../../../lib/media/enhance/enhance-shader';
import { getFramedSize, ORIGINAL_FRAMING } from '../../../lib/media/enhance/framing';
import type { Item } from '../../../lib/vault';
import { t } from '../../../messages/translate';
import { formatResolution } from '../item-labels';
import { AdjustControls, CropControls, type EnhanceSettings } from './EnhanceControls';
import { EnhancePreview } from './EnhancePreview';
import { ModeSwitch } from './ModeSwitch';
import type { PreviewSource } from './use-preview-source';
import { useSaveCopy } from './use-save-copy';

/** The editor starts from the photo as the Viewer shows it, and the copy is rendered that way up. */
function createNeutralSettings({ rotation }: Item): EnhanceSettings {
  return {
    light: 0,
    sharpness: 0,
    isColorCorrected: false,
    framing: { ...ORIGINAL_FRAMING, quarterTurnCount: rotation / 90 },
    cropShapeIndex: null,
  };
}

function hasChanges(settings: EnhanceSettings, { rotation }: Item): boolean {
  const { light, sharpness, isColorCorrected } = settings;
  const { quarterTurnCount, crop } = settings.framing;
  const isReframed = quarterTurnCount !== rotation / 90 || crop.w !== 1 || crop.h !== 1;
  return light !== 0 || sharpness !== 0 || isColorCorrected || isReframed;
}

function getAdjustments(settings: EnhanceSettings, { colorGains }: PreviewSource): Adjustments {
  return { ...settings, colorGains: settings.isColorCorrected ? colorGains : NEUTRAL_GAINS };
}

interface PhotoEditorProps {
  readonly item: Item;
  readonly source: PreviewSource;
}

export function PhotoEditor({ item, source }: PhotoEditorProps): ReactElement {
  const navigation = useVaultNavigation();
  const { confirmAction } = useSheets();
  const isWritable = useIsWritable();
  const { isSaving, saveCopy } = useSaveCopy();
  const neutralSettings = createNeutralSettings(item);
  const [settings, setSettings] = useState(neutralSettings);
  const [isCropping, setIsCropping] = useState(false);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const isChanged = hasChanges(settings, item);
  // Rotate leaves the file as it is, so a copy is how a rotated photo is exported upright.
  const canSave = isWritable && (isChanged || item.rotation !== 0);
  const { framing } = settings;

  function changeSettings(changes: Partial<EnhanceSettings>): void {
    setIsOriginalShown(false);
    setSettings((current) => ({ ...current, ...changes }));
  }

  async function closeEditor(): Promise<void> {
    const canClose =
      !isChanged ||
      isSaving ||
      (await confirmAction({
        title: t('enhance.discard.title'),
        confirmLabel: t('enhance.discard.confirm'),
        cancelLabel: t('enhance.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) navigation.goBack();
  }
  useBackButton(() => void closeEditor());

  function saveEditedCopy(): void {
    const adjustments = getAdjustments(settings, source);
    saveCopy({ itemId: item.id, adjustments, photoSize: source.photoSize, framing });
  }

  const Controls = isCropping ? CropControls : AdjustControls;
  const footer = (
    <>
      <ViewOnlyNotice />
      <FloatingSurface>
        <ScrollView nestedScrollEnabled className="max-h-64" contentContainerClassName="pt-4">
          <Controls settings={settings} source={source} onChange={changeSettings} />
        </ScrollView>
      </FloatingSurface>
      <View className="flex-row flex-wrap items-center gap-x-2 px-1">
        <ModeSwitch isCropping={isCropping} onChange={setIsCropping} />
        <Button
          label={t('enhance.editor.saveAsCopy')}
          isDisabled={!canSave}
          isBusy={isSaving}
          className="ml-auto"
          onPress={saveEditedCopy}
        />
      </View>
    </>
  );

  const shownSettings = isOriginalShown ? neutralSettings : settings;
  const isCropEditable = isCropping && !isOriginalShown;
  return (
    <MediaScreen
      title={t('enhance.title')}
      subtitle={formatResolution(getFramedSize(source.photoSize, framing))}
      layout="stacked"
      onClose={() => void closeEditor()}
      actions={
        <IconButton
          variant="floating"
          icon="rotate-ccw"
          label={t('enhance.editor.reset')}
          isDisabled={!isChanged}
          onPress={() => changeSettings(neutralSettings)}
        />
      }
      footer={footer}
    >
      <EnhancePreview
        source={source}
        adjustments={getAdjustments(shownSettings, source)}
        framing={shownSettings.framing}
        isCropShapeFixed={settings.cropShapeIndex !== null}
        onChangeCrop={
          isCropEditable ? (crop) => changeSettings({ framing: { ...framing, crop } }) : undefined
        }
      />
      {!isCropEditable && isChanged && (
        <>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPressIn={() => setIsOriginalShown(true)}
            onPressOut={() => setIsOriginalShown(false)}
            className="absolute inset-0"
          />
          <View className="absolute bottom-0 right-4">
            <Chip
              icon="eye"
              label={t('enhance.editor.original')}
              isSelected={isOriginalShown}
              onPress={() => setIsOriginalShown(!isOriginalShown)}
            />
          </View>
        </>
      )}
    </MediaScreen>
  );
}
