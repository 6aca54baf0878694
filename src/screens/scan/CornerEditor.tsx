import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PrivateImage } from '../../components/media/PrivateImage';
import { useLayoutSize } from '../../hooks/layout/use-layout-size';
import { getFittedSize, type Point, type Size } from '../../lib/geometry';
import type { Rectangle } from '../../lib/media/box-geometry';
import { mapQuad, moveCorner, type Quad } from '../../lib/scan/quad';
import type { PreviewImage } from './use-page-preview';

/** Keeps the handles clear of the system's back gesture at the screen's edges. */
const INSET = 28;
const HANDLE_SIZE = 28;
const CORNER_REACH = 56;
const OUTLINE_WIDTH = 2;
const MAGNIFIER_SIZE = 116;
const MAGNIFIER_MARGIN = 8;
const MAGNIFICATION = 3;

interface CornerEditorProps {
  readonly image: PreviewImage;
  /** Fractions of `image`. */
  readonly corners: Quad;
  readonly selectedIndex: number | null;
  /** Called when a drag ends. */
  readonly onChange: (corners: Quad) => void;
}

interface Drag {
  readonly corners: Quad;
  readonly cornerIndex: number;
}

interface DragHost extends CornerEditorProps {
  readonly frame: Rectangle;
  readonly onDrag: (drag: Drag | null) => void;
}

function toScreenQuad(corners: Quad, frame: Rectangle): Quad {
  return mapQuad(corners, ({ x, y }) => ({
    x: frame.x + x * frame.width,
    y: frame.y + y * frame.height,
  }));
}

function createCornerGesture(getHost: () => DragHost): ReturnType<typeof Gesture.Pan> {
  // An object, because the worklet compiler copies the variables that these callbacks capture.
  const state: { start?: Drag & { point: Point }; movedCorners?: Quad } = {};
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => {
      const { corners, frame, onDrag } = getHost();
      const distances = toScreenQuad(corners, frame).map(({ x, y }) =>
        Math.hypot(x - point.x, y - point.y),
      );
      const cornerIndex = distances.indexOf(Math.min(CORNER_REACH, ...distances));
      state.start = cornerIndex === -1 ? undefined : { corners, cornerIndex, point };
      state.movedCorners = undefined;
      onDrag(state.start ?? null);
    })
    .onUpdate(({ x, y }) => {
      if (!state.start) return;
      const { frame, onDrag } = getHost();
      const { corners, cornerIndex, point } = state.start;
      const distance = { x: (x - point.x) / frame.width, y: (y - point.y) / frame.height };
      state.movedCorners = moveCorner(corners, cornerIndex, distance) ?? state.movedCorners;
      onDrag({ corners: state.movedCorners ?? corners, cornerIndex });
    })
    .onFinalize(() => {
      const { onChange, onDrag } = getHost();
      if (state.movedCorners) onChange(state.movedCorners);
      onDrag(null);
    });
}

interface OutlinedPhotoProps {
  readonly uri: string;
  readonly frame: Rectangle;
  readonly corners: Quad;
}

function OutlinedPhoto({ uri, frame, corners }: OutlinedPhotoProps): ReactElement {
  const { x: left, y: top, width, height } = frame;
  const points = toScreenQuad(corners, frame);
  return (
    <>
      <PrivateImage
        uri={uri}
        contentFit="fill"
        style={{ position: 'absolute', left, top, width, height }}
      />
      {points.map((start, index) => {
        const end = points[(index + 1) % 4]!;
        const length = Math.hypot(end.x - start.x, end.y - start.y);
        const style = {
          left: (start.x + end.x - length) / 2,
          top: (start.y + end.y - OUTLINE_WIDTH) / 2,
          width: length,
          height: OUTLINE_WIDTH,
          transform: [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(4)}rad` }],
        };
        return <View key={index} className="absolute bg-accent" style={style} />;
      })}
    </>
  );
}

/** Shows what the finger covers, in the top corner that is further from it. */
function Magnifier({ uri, frame, corners, cornerIndex }: OutlinedPhotoProps & Drag): ReactElement {
  const { x, y } = corners[cornerIndex]!;
  const width = frame.width * MAGNIFICATION;
  const height = frame.height * MAGNIFICATION;
  const origin = { x: MAGNIFIER_SIZE / 2 - x * width, y: MAGNIFIER_SIZE / 2 - y * height };
  const side = x < 0.5 ? { right: MAGNIFIER_MARGIN } : { left: MAGNIFIER_MARGIN };
  return (
    <View
      testID="magnifier"
      className="absolute overflow-hidden rounded-full bg-black"
      style={{ ...side, top: MAGNIFIER_MARGIN, width: MAGNIFIER_SIZE, height: MAGNIFIER_SIZE }}
    >
      <OutlinedPhoto uri={uri} frame={{ ...origin, width, height }} corners={corners} />
      <View className="absolute inset-0 rounded-full border-2 border-white" />
    </View>
  );
}

function EditorSurface(props: CornerEditorProps & { readonly viewport: Size }): ReactElement {
  const { image, viewport } = props;
  const [drag, setDrag] = useState<Drag | null>(null);
  const size = getFittedSize(
    { width: viewport.width - 2 * INSET, height: Math.max(1, viewport.height - HANDLE_SIZE) },
    image.width / image.height,
  );
  const frame = {
    ...size,
    x: (viewport.width - size.width) / 2,
    y: (viewport.height - size.height) / 2,
  };
  const host = { ...props, frame, onDrag: setDrag };
  const hostRef = useRef(host);
  useEffect(() => {
    hostRef.current = host;
  });
  const [gesture] = useState(() => createCornerGesture(() => hostRef.current));
  const { corners } = drag ?? props;
  const activeIndex = drag?.cornerIndex ?? props.selectedIndex;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0">
        <OutlinedPhoto uri={image.uri} frame={frame} corners={corners} />
        {toScreenQuad(corners, frame).map(({ x, y }, index) => (
          <View
            key={index}
            testID="page-corner"
            className={`absolute rounded-full border-2 border-accent ${index === activeIndex ? 'bg-accent' : ''}`}
            style={{
              left: x - HANDLE_SIZE / 2,
              top: y - HANDLE_SIZE / 2,
              width: HANDLE_SIZE,
              height: HANDLE_SIZE,
            }}
          />
        ))}
        {drag && <Magnifier uri={image.uri} frame={frame} {...drag} />}
      </View>
    </GestureDetector>
  );
}

/** A photo with the outline of its page, whose corners can be dragged. It fills its parent. */
export function CornerEditor(props: CornerEditorProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <View className="flex-1" onLayout={handleLayout}>
      {viewport && <EditorSurface {...props} viewport={viewport} />}
    </View>
  );
}
