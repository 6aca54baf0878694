import { useEffect, type ReactElement } from 'react';
import { OverlayHost } from '../../components/feedback/OverlayHost';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { ThemeScope } from '../../components/primitives/ThemeScope';
import { useSheets } from '../../components/sheets/use-sheets';
import { useWaitingFiles } from '../../hooks/app/use-waiting-files';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { GuestViewContext } from '../../hooks/session/use-guest-view';
import { useSession } from '../../hooks/session/use-session';
import { t } from '../../messages/translate';
import type { Item } from '../../lib/vault';
import { useViewerPosition } from '../viewer/use-viewer-position';
import { ViewerFrame } from '../viewer/ViewerFrame';

interface GuestStatusProps {
  readonly itemIndex: number;
  readonly itemCount: number;
}

function GuestStatus({ itemIndex, itemCount }: GuestStatusProps): ReactElement {
  return (
    <FloatingSurface
      accessible
      accessibilityHint={t('gallery.guest.hint')}
      shape="capsule"
      className="max-w-full flex-row items-center gap-2 self-center px-3.5 py-2"
      style={{ pointerEvents: 'none' }}
    >
      <Icon name="lock" size={13} tone="accent" />
      <Text variant="footnote" maxFontSizeMultiplier={1.4}>
        {t('gallery.guest.title')}
      </Text>
      {itemCount > 1 && (
        <Text isMono variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
          {t('gallery.guest.position', { number: itemIndex + 1, total: itemCount })}
        </Text>
      )}
    </FloatingSurface>
  );
}

interface GuestScreenProps {
  /** Not empty. */
  readonly items: readonly Item[];
}

function GuestViewer({ items }: GuestScreenProps): ReactElement | null {
  const session = useSession();
  const waitingFiles = useWaitingFiles();
  const { showSheet } = useSheets();
  const paging = useViewerPosition(items, { initialItemId: items[0]!.id });
  const { position } = paging;
  const lockVault = (): void => session.lockVault();

  useBackButton(lockVault);
  // In split screen, a share arrives without the app having left the foreground.
  useEffect(() => waitingFiles.subscribe(() => session.lockVault()), [waitingFiles, session]);

  if (!position) return null;
  const { caption } = position.item;
  return (
    <ViewerFrame
      position={position}
      paging={paging}
      status={<GuestStatus itemIndex={position.index} itemCount={items.length} />}
      onClose={lockVault}
      onOpenCaption={() =>
        void showSheet({ title: t('gallery.guest.caption') }, () => (
          <Text className="px-6 pb-3">{caption}</Text>
        ))
      }
    />
  );
}

/**
 * Replaces the owner's screens, overlays and session tasks, rather than covering them: there is
 * nothing to go back to, and nothing that could show a card or a toast about another item.
 */
export function GuestScreen({ items }: GuestScreenProps): ReactElement {
  return (
    <GuestViewContext value>
      <ThemeScope colorScheme="dark" className="flex-1 bg-black">
        <OverlayHost>
          <GuestViewer items={items} />
        </OverlayHost>
      </ThemeScope>
    </GuestViewContext>
  );
}
