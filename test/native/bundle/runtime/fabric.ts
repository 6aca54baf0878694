// Fabric's C++ side: the shadow tree that React Native's renderer builds, and its events.
import { createStub } from './create-stub';
import { measureNode, WINDOW_SIZE, type Size } from './layout';

export type Props = Readonly<Record<string, unknown>>;

export interface ShadowNode {
  readonly tag: number;
  readonly viewName: string;
  /** Styles are flattened into these, and colours are integers. */
  readonly props: Props;
  readonly children: ShadowNode[];
  readonly instanceHandle: unknown;
}

type UpdateListener = (node: ShadowNode, previousProps: Props | undefined) => void;
type MeasureCallback = (...values: number[]) => void;

export const ROOT_TAG = 1;
const EVENT_PRIORITIES = { default: 0, discrete: 1 };
const DISCRETE_EVENT = /^top(Touch(Start|End)|Change|Focus)$/;

let rootNode: ShadowNode = {
  tag: ROOT_TAG,
  viewName: 'RootView',
  props: WINDOW_SIZE,
  children: [],
  instanceHandle: null,
};
let mountedNodes = new Map<number, { node: ShadowNode; parent: ShadowNode | null }>();
let sizesByTag = new Map<number, Size>();
let handleEvent: (instanceHandle: unknown, eventName: string, payload: object) => void;
let eventPriority = EVENT_PRIORITIES.default;
let updateListener: UpdateListener;

export const getRootNode = () => rootNode;

/** `listener` is called for each view that is mounted or gets new props. */
export function setUpdateListener(listener: UpdateListener): void {
  updateListener = listener;
}

/** Returns false if the view is no longer mounted. */
export function dispatchEvent(tag: number, eventName: string, payload: object = {}): boolean {
  const node = mountedNodes.get(tag)?.node;
  if (!node) return false;
  eventPriority = EVENT_PRIORITIES[DISCRETE_EVENT.test(eventName) ? 'discrete' : 'default'];
  handleEvent(node.instanceHandle, eventName, { target: tag, ...payload });
  eventPriority = EVENT_PRIORITIES.default;
  return true;
}

/** A null value removes a prop. */
const mergeProps = (props: Props, changes: Props) =>
  Object.fromEntries(
    Object.entries({ ...props, ...changes }).filter(([, value]) => value !== null),
  );

/** The fields are not enumerable, because worklets capture nodes, which are opaque on the phone. */
function cloneNode(node: ShadowNode, children: ShadowNode[], changes?: Props): ShadowNode {
  return Object.defineProperties({} as ShadowNode, {
    tag: { value: node.tag },
    viewName: { value: node.viewName },
    props: { value: changes ? mergeProps(node.props, changes) : node.props },
    children: { value: children },
    instanceHandle: { value: node.instanceHandle },
  });
}

function commitTree(children: ShadowNode[]) {
  const [previousNodes, previousSizes] = [mountedNodes, sizesByTag];
  rootNode = { ...rootNode, children };
  mountedNodes = new Map();
  sizesByTag = new Map();
  measureNode(rootNode, WINDOW_SIZE, sizesByTag);

  function mountNode(node: ShadowNode, parent: ShadowNode | null) {
    mountedNodes.set(node.tag, { node, parent });
    const previousProps = previousNodes.get(node.tag)?.node.props;
    if (node.props !== previousProps) updateListener(node, previousProps);
    const [size, previousSize] = [sizesByTag.get(node.tag)!, previousSizes.get(node.tag)];
    const isResized = size.width !== previousSize?.width || size.height !== previousSize.height;
    if (node.props.onLayout && (isResized || !previousProps?.onLayout)) {
      setTimeout(() => dispatchEvent(node.tag, 'topLayout', { layout: { x: 0, y: 0, ...size } }));
    }
    for (const child of node.children) mountNode(child, node);
  }
  mountNode(rootNode, null);
}

function getFrame({ tag }: ShadowNode) {
  const { width = 0, height = 0 } = sizesByTag.get(tag) ?? {};
  return [0, 0, width, height];
}

const measurements = {
  getBoundingClientRect: getFrame,
  measure: (node: ShadowNode, callback: MeasureCallback) => callback(...getFrame(node), 0, 0),
  measureInWindow: (node: ShadowNode, callback: MeasureCallback) => callback(...getFrame(node)),
  measureLayout: (
    node: ShadowNode,
    _ancestor: unknown,
    _onFail: unknown,
    callback: MeasureCallback,
  ) => callback(...getFrame(node)),
};

export const nativeFabricUIManager = createStub({
  ...measurements,
  createNode: (
    tag: number,
    viewName: string,
    _rootTag: number,
    props: Props,
    instanceHandle: unknown,
  ) => cloneNode({ tag, viewName, props: {}, children: [], instanceHandle }, [], props),
  cloneNodeWithNewChildren: (node: ShadowNode) => cloneNode(node, []),
  cloneNodeWithNewProps: (node: ShadowNode, changes: Props) =>
    cloneNode(node, node.children, changes),
  cloneNodeWithNewChildrenAndProps: (node: ShadowNode, changes: Props) =>
    cloneNode(node, [], changes),
  appendChild: (parent: ShadowNode, child: ShadowNode) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (children: ShadowNode[], child: ShadowNode) => children.push(child),
  completeRoot: (_rootTag: number, children: ShadowNode[]) => commitTree(children),
  findShadowNodeByTag_DEPRECATED: (tag: number) => mountedNodes.get(tag)?.node,
  registerEventHandler: (handler: typeof handleEvent) => (handleEvent = handler),
  unstable_DefaultEventPriority: EVENT_PRIORITIES.default,
  unstable_DiscreteEventPriority: EVENT_PRIORITIES.discrete,
  unstable_getCurrentEventPriority: () => eventPriority,
});

export const nativeDom = createStub({
  ...measurements,
  linkRootNode: (_rootTag: number, instanceHandle: unknown) =>
    (rootNode = { ...rootNode, instanceHandle }),
  isConnected: ({ tag }: ShadowNode) => mountedNodes.has(tag),
  getParentNode: ({ tag }: ShadowNode) => mountedNodes.get(tag)?.parent?.instanceHandle,
  getChildNodes: ({ tag }: ShadowNode) =>
    mountedNodes.get(tag)?.node.children.map((child) => child.instanceHandle) ?? [],
});
