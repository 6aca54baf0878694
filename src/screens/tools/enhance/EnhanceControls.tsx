import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { SwitchRow } from '../../../components/layout/Row';
import { Separator } from '../../../components/layout/Section';
import { Slider } from '../../../components/controls/Slider';
import { createCenteredBox, FULL_BOX, type Box } from '../../../lib/media/box-geometry';
import { getFramedSize, rotateFraming, type Framing } from '../../../lib/media/enhance/framing';
import { t } from '../../../messages/translate';
import { BoxButtons } from '../BoxButtons';
import type { PreviewSource } from './use-preview-source';

export interface EnhanceSettings {
  readonly light: number;
  readonly sharpness: number;
  readonly isColorCorrected: boolean;
  readonly framing: Framing;
  /** The entry of `SHAPES` that the crop keeps, or null if its corners move freely. */
  readonly cropShapeIndex: number | null;
}

interface ControlsProps {
  readonly settings: EnhanceSettings;
  readonly source: PreviewSource;
  readonly onChange: (changes: Partial<EnhanceSettings>) => void;
}

export function AdjustControls({ settings, source, onChange }: ControlsProps): ReactElement {
  const { light, sharpness, isColorCorrected } = settings;
  const hasCast = source.colorGains.some((gain) => Math.abs(gain - 1) > 0.005);
  return (
    <>
      <Slider
        label={t('enhance.editor.light')}
        value={light}
        minimumValue={-100}
        maximumValue={100}
        valueText={light > 0 ? `+${light}` : String(light).replace('-', '−')}
        onChange={(value) => onChange({ light: value })}
        className="px-4.5"
      />
      <Slider
        label={t('enhance.editor.sharpness')}
        value={sharpness}
        minimumValue={0}
        maximumValue={100}
        valueText={String(sharpness)}
        onChange={(value) => onChange({ sharpness: value })}
        className="px-4.5"
      />
      <Separator />
      <SwitchRow
        label={t('enhance.editor.colorCorrection')}
        description={isColorCorrected && !hasCast ? t('enhance.editor.noColorCast') : undefined}
        isOn={isColorCorrected}
        onChange={(isOn) => onChange({ isColorCorrected: isOn })}
      />
    </>
  );
}

const SHAPES = [
  [1, 1],
  [4, 3],
  [16, 9],
] as const;

export function CropControls({
  settings: { framing, cropShapeIndex },
  source,
  onChange,
}: ControlsProps): ReactElement {
  const setCrop = (crop: Box, shapeIndex = cropShapeIndex): void =>
    onChange({ framing: { ...framing, crop }, cropShapeIndex: shapeIndex });
  const size = getFramedSize(source.photoSize, { ...framing, crop: FULL_BOX });
  const shapes = SHAPES.map(([long, short]) =>
    size.width >= size.height ? { width: long, height: short } : { width: short, height: long },
  );
  return (
    <View className="gap-2 px-4.5 pb-4">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Chip label={t('enhance.editor.fullCrop')} onPress={() => setCrop(FULL_BOX, null)} />
        {shapes.map(({ width, height }, shapeIndex) => (
          <Chip
            key={width}
            label={`${width}:${height}`}
            isSelected={shapeIndex === cropShapeIndex}
            onPress={() =>
              shapeIndex === cropShapeIndex
                ? setCrop(framing.crop, null)
                : setCrop(createCenteredBox(size, width / height), shapeIndex)
            }
          />
        ))}
        <View className="grow items-end">
          <IconButton
            icon="rotate-cw"
            label={t('common.rotate')}
            onPress={() => onChange({ framing: rotateFraming(framing) })}
          />
        </View>
      </View>
      <BoxButtons box={framing.crop} onChange={setCrop} />
    </View>
  );
}
