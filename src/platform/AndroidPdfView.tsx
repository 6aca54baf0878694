import { useImperativeHandle, useMemo, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfViewProps } from '../ports/pdf-view';

const MAX_SCALE = 5;
const FIT_WIDTH = 0;

export function AndroidPdfView({
  ref,
  uri,
  password,
  initialPageIndex,
  scale,
  onPageChange,
  onScaleChange,
  onPress,
  onError,
}: PdfViewProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  const pdfRef = useRef<PdfRef>(null);
  // The view loads the document again when any prop changes, so pages turn through a command.
  const [initialPageNumber] = useState(initialPageIndex + 1);
  useImperativeHandle(ref, () => ({
    showPage: (pageIndex) => pdfRef.current?.setPage(pageIndex + 1),
  }));
  return (
    <Pdf
      ref={pdfRef}
      page={initialPageNumber}
      source={source}
      password={password ?? ''}
      scale={scale}
      maxScale={MAX_SCALE}
      fitPolicy={FIT_WIDTH}
      style={styles.document}
      renderActivityIndicator={() => <ActivityIndicator />}
      onPageChanged={(pageNumber, pageCount) => onPageChange(pageNumber - 1, pageCount)}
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
