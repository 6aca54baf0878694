import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSheets } from '../../components/sheets/use-sheets';
import { formatNumber } from '../../lib/text/format';
import type { OpenPageProps } from './page-props';
import { ZoomControls } from './ZoomControls';

const BUTTON_SCALE = 2;
const MIN_ZOOMED_SCALE = 1.05;
/** Keeps the top of the first page clear of the title, if the window is high enough. */
const HEADER_HEIGHT = 64;

export function PdfContent(props: OpenPageProps): ReactElement {
  const { item, uri, onTap, onZoomChange, onUnsupported } = props;
  const { PdfView } = usePlatform();
  const { promptText } = useSheets();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [password, setPassword] = useState<string | null>(null);
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  const [pageText, setPageText] = useState<string | null>(null);
  const [requestedScale, setRequestedScale] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);

  async function promptPassword(): Promise<void> {
    const text = await promptText({
      title: 'Open protected PDF',
      message: item.name,
      label: 'PDF password',
      submitLabel: 'Open',
      isPassword: true,
      validate: (value) => (value === '' ? 'Enter the password.' : null),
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
        title={password === null ? 'This PDF is protected' : 'Wrong PDF password'}
        message="It has a password of its own, separate from your vault’s."
        actions={[{ label: 'Enter password', onPress: () => void promptPassword() }]}
      />
    );
  }

  return (
    <View
      className="flex-1"
      style={{
        marginTop: insets.top + (isLandscape ? 0 : HEADER_HEIGHT),
        marginBottom: insets.bottom,
        marginLeft: insets.left,
        marginRight: insets.right,
      }}
    >
      <PdfView
        uri={uri}
        password={password}
        scale={requestedScale}
        onScaleChange={(scale) => setIsZoomed(scale >= MIN_ZOOMED_SCALE)}
        onPageChange={(pageNumber, pageCount) =>
          setPageText(`Page ${formatNumber(pageNumber)} of ${formatNumber(pageCount)}`)
        }
        onPress={onTap}
        onError={(reason) =>
          reason === 'passwordRequired' ? setIsPasswordRequired(true) : onUnsupported()
        }
      />
      {pageText !== null && (
        <ZoomControls
          isZoomed={isZoomed}
          statusText={pageText}
          onToggleZoom={toggleZoom}
          onZoomChange={onZoomChange}
        />
      )}
    </View>
  );
}
