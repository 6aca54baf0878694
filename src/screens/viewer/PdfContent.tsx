import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSheets } from '../../components/sheets/use-sheets';
import { useSession } from '../../hooks/session/use-session';
import { t } from '../../messages/translate';
import type { PdfViewHandle } from '../../ports/pdf-view';
import { getLastPages } from '../../services/papers/last-pages';
import { readItemPages } from '../../services/text/item-pages';
import { FindBar } from '../papers/reader/FindBar';
import { PageStepper } from '../papers/reader/PageStepper';
import type { OpenPageProps } from './page-props';
import { PageControls } from './PageControls';
import { ZoomControls } from './ZoomControls';

const BUTTON_SCALE = 2;
const MIN_ZOOMED_SCALE = 1.05;
/** Keeps the top of the first page clear of the title, if the window is high enough. */
const HEADER_HEIGHT = 64;

export function PdfContent(props: OpenPageProps): ReactElement {
  const { item, uri, isGuest, target, onTap, onZoomChange, onUnsupported } = props;
  const session = useSession();
  const lastPages = getLastPages(session);
  const { PdfView } = usePlatform();
  const { promptText } = useSheets();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [password, setPassword] = useState<string | null>(null);
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  const viewRef = useRef<PdfViewHandle>(null);
  const [page, setPage] = useState<{ pageIndex: number; pageCount: number } | null>(null);
  const [isFinding, setIsFinding] = useState(false);
  const [requestedScale, setRequestedScale] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => (isGuest ? undefined : () => void lastPages.savePages()), [isGuest, lastPages]);

  function handlePageChange(pageIndex: number, pageCount: number): void {
    if (pageIndex === page?.pageIndex) return;
    setPage({ pageIndex, pageCount });
    if (!isGuest) lastPages.setPageIndex(item, pageIndex);
  }

  function showPage(pageIndex: number): void {
    if (pageIndex !== page?.pageIndex) viewRef.current?.showPage(pageIndex);
  }

  async function promptPassword(): Promise<void> {
    const text = await promptText({
      title: t('viewer.pdf.promptTitle'),
      message: item.name,
      label: t('viewer.pdf.passwordLabel'),
      submitLabel: t('common.open'),
      isPassword: true,
      validate: (value) => (value === '' ? t('viewer.pdf.passwordRequired') : null),
    });
    if (text === null) return;
    setPassword(text);
    setIsPasswordRequired(false);
  }

  function toggleZoom(): void {
    const scale = isZoomed ? 1 : BUTTON_SCALE;
    // After a pinch, the view applies `scale` again only if the prop's value differs.
    setRequestedScale(scale === requestedScale ? scale + 0.001 : scale);
    setIsZoomed(!isZoomed);
  }

  if (isPasswordRequired) {
    return (
      <EmptyState
        icon="lock"
        title={
          password === null ? t('viewer.pdf.protectedTitle') : t('viewer.pdf.wrongPasswordTitle')
        }
        message={t('viewer.pdf.protectedMessage')}
        actions={[{ label: t('viewer.pdf.enterPassword'), onPress: () => void promptPassword() }]}
      />
    );
  }

  return (
    <View
      className="flex-1"
      style={{
        marginTop: insets.top + (isLandscape || isFinding ? 0 : HEADER_HEIGHT),
        marginBottom: insets.bottom,
        marginLeft: insets.left,
        marginRight: insets.right,
      }}
    >
      {isFinding && (
        <FindBar
          hasExcerpt
          loadTexts={(signal) =>
            readItemPages(session.vault, item, { signal, password: password ?? undefined })
          }
          isPartial={item.textState === 'partial' || item.textState === 'needsOcr'}
          onSelectMatch={(match) => match && showPage(match.textIndex)}
          onOpenChange={props.onFindChange}
          onClose={() => setIsFinding(false)}
        />
      )}
      <View className="flex-1">
        <PdfView
          ref={viewRef}
          initialPageIndex={target?.pageIndex ?? lastPages.getPageIndex(item)}
          uri={uri}
          password={password}
          scale={requestedScale}
          onScaleChange={(scale) => setIsZoomed(scale >= MIN_ZOOMED_SCALE)}
          onPageChange={handlePageChange}
          onPress={isFinding ? () => Keyboard.dismiss() : onTap}
          onError={(reason) =>
            reason === 'passwordRequired' ? setIsPasswordRequired(true) : onUnsupported()
          }
        />
      </View>
      {page && (
        <>
          <ZoomControls isZoomed={isZoomed} onToggleZoom={toggleZoom} onZoomChange={onZoomChange} />
          <PageControls>
            <PageStepper {...page} onSelectPage={showPage} onFind={() => setIsFinding(true)} />
          </PageControls>
        </>
      )}
    </View>
  );
}
