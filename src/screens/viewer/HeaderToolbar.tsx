import type { ReactElement } from 'react';
import type { CapsuleAction } from '../../components/controls/ActionCapsule';
import { IconButton } from '../../components/controls/IconButton';
import { FloatingSurface } from '../../components/layout/FloatingSurface';

interface HeaderToolbarProps {
  readonly actions: readonly CapsuleAction[];
}

/** The toolbar as icons beside the title, for a window that is too low for a second bar. */
export function HeaderToolbar({ actions }: HeaderToolbarProps): ReactElement {
  return (
    <FloatingSurface shape="capsule" role="toolbar" className="-my-px flex-row px-1">
      {actions.map(({ isDestructive, isActive, ...button }) => (
        <IconButton
          key={button.icon}
          {...button}
          variant="plain"
          tone={isDestructive ? 'danger' : isActive ? 'accent' : 'primary'}
        />
      ))}
    </FloatingSurface>
  );
}
