// Fabric's tree of native views, with no layout and no drawing.
export const WINDOW = {width: 393, height: 852, scale: 3, fontScale: 1};

let shown = [];
let sendToReact;

const copy = (view, props, children) => ({
  ...view,
  props: {...view.props, ...props},
  children,
});

/** Every view claims the whole window. */
const measure = (_view, report) =>
  report(0, 0, WINDOW.width, WINDOW.height, 0, 0);

export const DOM = {
  linkRootNode: () => ({}),
  getBoundingClientRect: () => [0, 0, WINDOW.width, WINDOW.height],
  measure,
};

export const UI_MANAGER = {
  createNode: (tag, type, _root, props, instance) => ({
    tag,
    type,
    instance,
    props: {...props},
    children: [],
  }),
  cloneNodeWithNewChildren: (view, children = []) => copy(view, {}, children),
  cloneNodeWithNewProps: (view, props) => copy(view, props, view.children),
  // The children come second, where React passes them at all.
  cloneNodeWithNewChildrenAndProps: (view, ...rest) =>
    copy(view, rest.pop(), rest[0] ?? []),
  createChildSet: () => [],
  appendChild: (parent, child) => void parent.children.push(child),
  appendChildToSet: (set, child) => void set.push(child),
  completeRoot: (_root, views) => void (shown = views),
  registerEventHandler: handler => void (sendToReact = handler),
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
  unstable_getCurrentEventPriority: () => 0,
  measure,
};

const DETACHED_SCREEN = 0;

const isHidden = ({props}) =>
  props.display === 'none' || props.activityState === DETACHED_SCREEN;

/** A stack keeps all its screens, and shows the last. */
const shownChildren = ({type, children}) =>
  type === 'RNSScreenStack' ? children.slice(-1) : children;

const within = views =>
  views
    .filter(view => !isHidden(view))
    .flatMap(view => [view, ...within(shownChildren(view))]);

/** A modal covers all else. */
function inFront() {
  const views = within(shown);
  const modal = views.findLast(({type}) => type.endsWith('ModalHostView'));
  return modal ? within([modal]) : views;
}

const textOf = view =>
  view.type === 'RCTRawText'
    ? view.props.text
    : view.children.map(textOf).join(view.type === 'RCTView' ? ' ' : '');

export const describeViews = () =>
  inFront().map(view => ({
    tag: view.tag,
    type: view.type,
    name:
      view.props.accessibilityLabel ??
      (view.props.accessible || view.type === 'RCTText' ? textOf(view) : ''),
    role: view.props.role ?? view.props.accessibilityRole,
    disabled: Boolean(view.props.accessibilityState?.disabled),
    isActive: view.props.isActive,
  }));

export function sendEvent(tag, event, details) {
  const view = within(shown).find(each => each.tag === tag);
  // As on a phone, an event for a view that has just gone is dropped.
  if (view) {
    sendToReact(view.instance, event, {target: tag, ...details});
  }
}
