import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { moveBox, scaleBox, type Box } from '../../lib/media/box-geometry';
import { t } from '../../messages/translate';

const MOVE_SHARE = 0.1;
const SCALE_FACTOR = 1.1;
const MIN_BOX_SHARE = 0.01;

const MOVES = [
  { icon: 'arrow-left', labelKey: 'tools.box.moveLeft', x: -1, y: 0 },
  { icon: 'arrow-up', labelKey: 'tools.box.moveUp', x: 0, y: -1 },
  { icon: 'arrow-down', labelKey: 'tools.box.moveDown', x: 0, y: 1 },
  { icon: 'arrow-right', labelKey: 'tools.box.moveRight', x: 1, y: 0 },
] as const;

interface BoxButtonsProps {
  readonly box: Box;
  readonly onChange: (box: Box) => void;
}

/** The alternative to dragging in a `BoxEditor`. */
export function BoxButtons({ box, onChange }: BoxButtonsProps): ReactElement {
  return (
    <View className="flex-row justify-between">
      {MOVES.map(({ icon, labelKey, x, y }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={t(labelKey)}
          onPress={() =>
            onChange(moveBox(box, { x: x * MOVE_SHARE * box.w, y: y * MOVE_SHARE * box.h }))
          }
        />
      ))}
      <IconButton
        icon="minimize-2"
        label={t('tools.box.smaller')}
        isDisabled={Math.min(box.w, box.h) <= MIN_BOX_SHARE}
        onPress={() => onChange(scaleBox(box, 1 / SCALE_FACTOR))}
      />
      <IconButton
        icon="maximize-2"
        label={t('tools.box.larger')}
        onPress={() => onChange(scaleBox(box, SCALE_FACTOR))}
      />
    </View>
  );
}
