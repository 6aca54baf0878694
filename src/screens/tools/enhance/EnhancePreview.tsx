import {
  Canvas,
  FilterMode,
  Group,
  ImageShader,
  MipmapMode,
  Rect,
  Shader,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutSize } from '../../../hooks/layout/use-layout-size';
import { getFittedSize, type Size } from '../../../lib/geometry';
import { FULL_BOX, getPixelRectangle, type Box } from '../../../lib/media/box-geometry';
import { createUniforms, type Adjustments } from '../../../lib/media/enhance/enhance-shader';
import { getFramedSize, getSourceCrop, type Framing } from '../../../lib/media/enhance/framing';
import { BoxEditor } from '../BoxEditor';
import type { PreviewSource } from './use-preview-source';

/** Keeps the crop handles clear of the system's back gesture at the screen's edges. */
const CROP_INSET = 28;
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface EnhancePreviewProps {
  readonly source: PreviewSource;
  readonly adjustments: Adjustments;
  readonly framing: Framing;
  /** When set, the whole photo is shown under a crop box. */
  readonly onChangeCrop?: (crop: Box) => void;
  readonly isCropShapeFixed: boolean;
}

function PreviewCanvas(props: EnhancePreviewProps & { readonly viewport: Size }): ReactElement {
  const { source, adjustments, onChangeCrop, viewport } = props;
  const framing = onChangeCrop ? { ...props.framing, crop: FULL_BOX } : props.framing;
  const inset = onChangeCrop ? 2 * CROP_INSET : 0;
  const framedSize = getFramedSize(source.imageSize, framing);
  const size = getFittedSize(
    { width: viewport.width - inset, height: Math.max(1, viewport.height - inset) },
    framedSize.width / framedSize.height,
  );
  const frame = {
    ...size,
    x: (viewport.width - size.width) / 2,
    y: (viewport.height - size.height) / 2,
  };
  const area = getPixelRectangle(getSourceCrop(framing), source.imageSize);

  return (
    <>
      <Canvas colorSpace="srgb" style={{ position: 'absolute', ...viewport }}>
        <Group
          transform={[
            { translateX: viewport.width / 2 },
            { translateY: viewport.height / 2 },
            { scale: size.width / framedSize.width },
            { rotate: (framing.quarterTurnCount * Math.PI) / 2 },
            { translateX: -area.x - area.width / 2 },
            { translateY: -area.y - area.height / 2 },
          ]}
        >
          <Rect {...area}>
            <Shader source={source.effect} uniforms={createUniforms(adjustments, source.imageSize)}>
              <ImageShader image={source.image} tx="clamp" ty="clamp" sampling={SAMPLING} />
            </Shader>
          </Rect>
        </Group>
      </Canvas>
      {onChangeCrop && (
        <BoxEditor
          box={props.framing.crop}
          frame={frame}
          isShapeFixed={props.isCropShapeFixed}
          onChange={onChangeCrop}
        />
      )}
    </>
  );
}

/** The photo through the shader that also renders the saved copy. It fills its parent. */
export function EnhancePreview(props: EnhancePreviewProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <View testID="enhance-preview" className="flex-1" onLayout={handleLayout}>
      {viewport && <PreviewCanvas {...props} viewport={viewport} />}
    </View>
  );
}
