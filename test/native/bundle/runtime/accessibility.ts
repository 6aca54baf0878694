// What a test sees of the screen, and its input.
import { dispatchEvent, getRootNode, type Props, type ShadowNode } from './fabric';

export interface VisibleView {
  readonly tag: number;
  readonly viewName: string;
  /** Of the view and its descendants. */
  readonly text: string;
  /** Those with a primitive value, and the members of `accessibilityState`. */
  readonly props: Props;
}

const PLAIN_CONTAINER = /^(RCTView|RCTRawText)$/;

function getText({ viewName, props, children }: ShadowNode): string {
  if (viewName === 'RCTRawText') return String(props.text);
  return children
    .map(getText)
    .filter(Boolean)
    .join(viewName.endsWith('Text') ? '' : ' ');
}

/** Leaves out covered screens, and what is hidden from a screen reader. */
export function listVisibleViews(node = getRootNode()): VisibleView[] {
  const { tag, viewName, props, children } = node;
  if (props.display === 'none' || props.importantForAccessibility === 'no-hide-descendants') {
    return [];
  }
  const visibleChildren = viewName === 'RNSScreenStack' ? children.slice(-1) : children;
  const descendants = visibleChildren.flatMap((child) => listVisibleViews(child));
  const isIdentified =
    props.role ?? props.accessibilityRole ?? props.accessibilityLabel ?? props.testID;
  if (PLAIN_CONTAINER.test(viewName) && !isIdentified) return descendants;
  const entries = Object.entries({ ...props, ...(props.accessibilityState as object) });
  const primitiveProps = Object.fromEntries(entries.filter(([, value]) => value !== Object(value)));
  return [{ tag, viewName, text: getText(node), props: primitiveProps }, ...descendants];
}

/** A tap, through the responder system. Returns false if the view is no longer mounted. */
export function tapView(tag: number): boolean {
  const position = { pageX: 1, pageY: 1, locationX: 1, locationY: 1 };
  const touch = { ...position, identifier: 0, target: tag, timestamp: Date.now() };
  const sendTouch = (eventName: string, touches: object[]) =>
    dispatchEvent(tag, eventName, { ...touch, touches, changedTouches: [touch] });
  return sendTouch('topTouchStart', [touch]) && sendTouch('topTouchEnd', []);
}

let textEventCount = 0;

/** Returns false if the view is no longer mounted. */
export function replaceText(tag: number, text: string): boolean {
  return dispatchEvent(tag, 'topChange', { text, eventCount: ++textEventCount });
}
