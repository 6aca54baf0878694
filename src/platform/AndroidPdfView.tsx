import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../ports/pdf-view';

const MAX_SCALE = 5;
const FIT_WIDTH = 0;

export function AndroidPdfView({
  uri,
  password,
  scale,
  onPageChange,
  onScaleChange,
  onPress,
  onError,
}: PdfViewProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Pdf
      source={source}
      password={password ?? ''}
      scale={scale}
      maxScale={MAX_SCALE}
      fitPolicy={FIT_WIDTH}
      style={styles.document}
      renderActivityIndicator={() => <ActivityIndicator />}
      onPageChanged={onPageChange}
      onScaleChanged={onScaleChange}
      onPageSingleTap={() => onPress()}
      onError={(error) => {
        // The library has no error codes.
        const isPasswordError =
          error instanceof Error && error.message.startsWith('Password required');
        onError(isPasswordError ? 'passwordRequired' : 'unreadable');
      }}
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
