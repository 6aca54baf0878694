import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Point } from '../../lib/geometry';
import {
  moveBox,
  moveBoxCorner,
  scaleBoxByCorner,
  type Box,
  type Corner,
  type Rectangle,
} from '../../lib/media/box-geometry';

const CORNERS: readonly Corner[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];
const CORNER_REACH = 44;
const HANDLE_SIZE = 14;
const MIN_EDGE_LENGTH = 24;

function getBoxRectangle(box: Box, frame: Rectangle): Rectangle {
  return {
    x: frame.x + box.x * frame.width,
    y: frame.y + box.y * frame.height,
    width: box.w * frame.width,
    height: box.h * frame.height,
  };
}

/** Null if `point` is out of reach or nearer to the middle, where a drag moves the whole box. */
function findCorner({ x, y, width, height }: Rectangle, point: Point): Corner | null {
  const getDistance = (fraction: Point): number =>
    Math.hypot(x + fraction.x * width - point.x, y + fraction.y * height - point.y);
  const corner = { x: Number(point.x > x + width / 2), y: Number(point.y > y + height / 2) };
  const reach = Math.min(CORNER_REACH, getDistance({ x: 0.5, y: 0.5 }));
  return getDistance(corner) < reach ? corner : null;
}

interface BoxEditorProps {
  readonly box: Box;
  /** Where the whole photo is drawn, relative to this component's parent. */
  readonly frame: Rectangle;
  readonly isShapeFixed?: boolean;
  readonly onChange: (box: Box) => void;
}

function createDragGesture(getProps: () => BoxEditorProps): ReturnType<typeof Gesture.Pan> {
  // An object, because the worklet compiler copies the variables that these callbacks capture.
  const drag: { start?: { box: Box; corner: Corner | null; point: Point } } = {};
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => {
      const { box, frame } = getProps();
      drag.start = { box, corner: findCorner(getBoxRectangle(box, frame), point), point };
    })
    .onUpdate(({ x, y }) => {
      if (!drag.start) return;
      const { frame, isShapeFixed, onChange } = getProps();
      const { box, corner, point } = drag.start;
      const distance = { x: (x - point.x) / frame.width, y: (y - point.y) / frame.height };
      const minSize = {
        width: MIN_EDGE_LENGTH / frame.width,
        height: MIN_EDGE_LENGTH / frame.height,
      };
      const resizeBox = isShapeFixed ? scaleBoxByCorner : moveBoxCorner;
      onChange(corner ? resizeBox(box, corner, distance, minSize) : moveBox(box, distance));
    });
}

/** Covers its parent, and dims it around a box that a drag moves or resizes. */
export function BoxEditor(props: BoxEditorProps): ReactElement {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  const [gesture] = useState(() => createDragGesture(() => propsRef.current));
  const { x, y, width, height } = getBoxRectangle(props.box, props.frame);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0">
        <View className="absolute inset-x-0 top-0 bg-scrim" style={{ height: Math.max(0, y) }} />
        <View className="absolute inset-x-0 bottom-0 bg-scrim" style={{ top: y + height }} />
        <View
          className="absolute left-0 bg-scrim"
          style={{ top: y, height, width: Math.max(0, x) }}
        />
        <View className="absolute right-0 bg-scrim" style={{ top: y, height, left: x + width }} />
        <View
          testID="editable-box"
          className="absolute border-2 border-accent"
          style={{ left: x, top: y, width, height }}
        />
        {CORNERS.map((corner, cornerIndex) => (
          <View
            key={cornerIndex}
            className="absolute rounded-full bg-accent"
            style={{
              left: x + corner.x * width - HANDLE_SIZE / 2,
              top: y + corner.y * height - HANDLE_SIZE / 2,
              width: HANDLE_SIZE,
              height: HANDLE_SIZE,
            }}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
