import type { ShadowNode } from './fabric';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export const WINDOW_SIZE = { width: 400, height: 800 };
const LINE_HEIGHT = 20;

function resolveLength(length: unknown, parentLength: number): number | undefined {
  if (typeof length === 'number') return length;
  return /%$/.test(String(length)) ? (parseFloat(String(length)) / 100) * parentLength : undefined;
}

/**
 * Stands in for Yoga, well enough for lists to render rows and sheets to open. A view without a
 * size takes its parent's width, and its parent's height if it flexes, or else its children's.
 */
export function measureNode(node: ShadowNode, parent: Size, sizesByTag: Map<number, Size>): Size {
  const { props, children } = node;
  const isStretched =
    Number(props.flex ?? props.flexGrow) > 0 ||
    (props.position === 'absolute' && 'top' in props && 'bottom' in props);
  const width = resolveLength(props.width, parent.width) ?? parent.width;
  const fixedHeight =
    resolveLength(props.height, parent.height) ?? (isStretched ? parent.height : undefined);
  const bounds = { width, height: fixedHeight ?? parent.height };
  const childHeights = children.map((child) => {
    const { height } = measureNode(child, bounds, sizesByTag);
    return child.props.position === 'absolute' ? 0 : height;
  });
  const contentHeight =
    node.viewName === 'RCTText' || props.flexDirection === 'row'
      ? LINE_HEIGHT
      : childHeights.reduce((sum, height) => sum + height, 0);
  const size = { width, height: fixedHeight ?? contentHeight };
  sizesByTag.set(node.tag, size);
  return size;
}
