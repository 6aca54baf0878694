import { createElement, useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';
import type { PdfProps, PdfRef } from 'react-native-pdf';

const PAGE_COUNT = 12;

/** As the native view, it reports a page after loading and after each `setPage`. */
export function FakePdf({ ref, ...props }: PdfProps & { readonly ref: Ref<PdfRef> }) {
  const setPage = (pageNumber: number) =>
    props.onPageChanged?.(Math.min(pageNumber, PAGE_COUNT), PAGE_COUNT);
  const loadDocument = useEffectEvent(setPage);
  useImperativeHandle(ref, () => ({ setPage }));
  useEffect(() => loadDocument(props.page ?? 1), [props.page]);
  return createElement('Pdf', props);
}
