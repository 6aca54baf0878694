import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { moveBox, scaleBox, type Box } from '../../lib/media/box-geometry';

const MOVE_SHARE = 0.1;
const SCALE_FACTOR = 1.1;
const MIN_BOX_SHARE = 0.01;

const MOVES = [
  { icon: 'arrow-left', label: 'Move left', x: -1, y: 0 },
  { icon: 'arrow-up', label: 'Move up', x: 0, y: -1 },
  { icon: 'arrow-down', label: 'Move down', x: 0, y: 1 },
  { icon: 'arrow-right', label: 'Move right', x: 1, y: 0 },
] as const;

interface BoxButtonsProps {
  readonly box: Box;
  readonly onChange: (box: Box) => void;
}

/** The alternative to dragging in a `BoxEditor`. */
export function BoxButtons({ box, onChange }: BoxButtonsProps): ReactElement {
  return (
    <View className="flex-row justify-between">
      {MOVES.map(({ x, y, ...button }) => (
        <IconButton
          key={button.label}
          {...button}
          onPress={() =>
            onChange(moveBox(box, { x: x * MOVE_SHARE * box.w, y: y * MOVE_SHARE * box.h }))
          }
        />
      ))}
      <IconButton
        icon="minimize-2"
        label="Smaller"
        isDisabled={Math.min(box.w, box.h) <= MIN_BOX_SHARE}
        onPress={() => onChange(scaleBox(box, 1 / SCALE_FACTOR))}
      />
      <IconButton
        icon="maximize-2"
        label="Larger"
        onPress={() => onChange(scaleBox(box, SCALE_FACTOR))}
      />
    </View>
  );
}
