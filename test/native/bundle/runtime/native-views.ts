// The events that native views send by themselves.
import { dispatchEvent, type Props, type ShadowNode } from './fabric';
import { WINDOW_SIZE } from './layout';
import { nodeServices } from './node-client';

const getImageUri = (props?: Props) => (props?.source as { uri: string }[] | undefined)?.[0]?.uri;

async function loadImage(tag: number, uri: string) {
  const size = await nodeServices.decodeImage(uri);
  if (!size) return dispatchEvent(tag, 'topError', { error: 'Failed to load resource' });
  dispatchEvent(tag, 'topLoad', { cacheType: 'none', source: { url: uri, ...size } });
  dispatchEvent(tag, 'topDisplay');
}

async function loadPdf(tag: number, { path, page }: Props) {
  const sendMessage = (...fields: unknown[]) =>
    dispatchEvent(tag, 'topChange', { message: fields.join('|') });
  const pageCount = await nodeServices.countPdfPages(String(path));
  if (pageCount === null) return sendMessage('error', 'Load pdf failed.');
  sendMessage('loadComplete', pageCount, WINDOW_SIZE.width, WINDOW_SIZE.height);
  sendMessage('pageChanged', page, pageCount);
}

export function handleViewUpdate(
  { tag, viewName, props }: ShadowNode,
  previousProps?: Props,
): void {
  if (viewName === 'RNCSafeAreaProvider' && !previousProps) {
    const insets = { top: 24, right: 0, bottom: 24, left: 0 };
    const frame = { x: 0, y: 0, ...WINDOW_SIZE };
    setTimeout(() => dispatchEvent(tag, 'topInsetsChange', { insets, frame }));
  } else if (viewName === 'ViewManagerAdapter_ExpoImage') {
    const uri = getImageUri(props);
    if (uri && uri !== getImageUri(previousProps)) void loadImage(tag, uri);
  } else if (viewName === 'RNPDFPdfView' && props.path !== previousProps?.path) {
    void loadPdf(tag, props);
  }
}
