import type { Frame } from './layout';
import { ignoring, type Runtime } from './runtime';
import { allOf, isModal, type View } from './views';

export const ROOT_TAG = 1;
const PRIORITIES = { Default: 0, Discrete: 1, Continuous: 2, Idle: 3 };

type Props = View['props'];
type Report = (...numbers: number[]) => void;

/** The native side of React Native's renderer. It keeps what React commits, lays it out and sends events back. */
export class Surface {
  root: View = { tag: ROOT_TAG, type: 'RootView', props: {}, children: [] };
  /** Called after each task that changed what is on screen. */
  onDraw?: () => void;
  private drawn = this.root;
  private frames?: Map<number, Frame>;
  private lastEvents = new Map<string, string>();
  private priority = PRIORITIES.Default;
  private handleEvent?: (handle: object | undefined, type: string, event: object) => void;

  constructor(
    private js: Runtime,
    private layOut: (root: View) => Map<number, Frame>,
  ) {
    js.afterTask = () => this.draw();
    js.global.nativeFabricUIManager = {
      ...Object.fromEntries(
        Object.entries(PRIORITIES).map(([name, n]) => [`unstable_${name}EventPriority`, n]),
      ),
      ...ignoring('setIsJSResponder', 'sendAccessibilityEvent', 'findShadowNodeByTag_DEPRECATED'),
      unstable_getCurrentEventPriority: () => this.priority,
      registerEventHandler: (handler: Surface['handleEvent']) => (this.handleEvent = handler),
      createNode: (tag: number, type: string, _root: number, props: Props | null, handle: object): View => ({
        tag,
        type,
        props: props ?? {},
        children: [],
        handle,
      }),
      cloneNodeWithNewProps: (view: View, props: Props) => copyOf(view, props, view.children),
      cloneNodeWithNewChildren: (view: View) => copyOf(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => copyOf(view, props, []),
      appendChild: (parent: View, child: View) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: View[], child: View) => set.push(child),
      completeRoot: (_tag: number, children: View[]) => {
        this.root = { ...this.root, children };
        this.frames = undefined;
      },
      dispatchCommand: (view: View, command: string, [x, y]: number[]) =>
        command === 'scrollTo' && js.later(() => this.scroll(view.tag, x, y)),
    };
  }

  /** The native module through which JavaScript measures views. */
  dom = {
    ...ignoring('setNativeProps'),
    linkRootNode: () => this.root,
    measure: (view: View, report: Report) => {
      const frame = this.frameOf(view);
      if (frame) report(frame.x, frame.y, frame.width, frame.height, frame.pageX, frame.pageY);
    },
    measureLayout: (view: View, ancestor: View, fail: () => void, report: Report) => {
      const [frame, outer] = [this.frameOf(view), this.frameOf(ancestor)];
      if (!frame || !outer) return fail();
      report(frame.pageX - outer.pageX, frame.pageY - outer.pageY, frame.width, frame.height);
    },
  };

  frameOf({ tag }: View): Frame | undefined {
    this.frames ??= this.js.untimed(() => this.layOut(this.root));
    return this.frames.get(tag);
  }

  send(view: View, type: string, event: object = {}, priority: keyof typeof PRIORITIES = 'Default') {
    this.priority = PRIORITIES[priority];
    // A worklet can capture only an object that the app's own runtime made.
    const own = this.js.global.JSON.parse(JSON.stringify({ ...event, target: view.tag }));
    this.handleEvent?.(view.handle, type, own);
    this.priority = PRIORITIES.Default;
  }

  private sendIfNews(view: View, type: string, event: object = {}) {
    const [key, text] = [`${view.tag} ${type}`, JSON.stringify(event)];
    if (this.lastEvents.get(key) !== text) this.send(view, type, event);
    this.lastEvents.set(key, text);
  }

  private scroll(tag: number, x: number, y: number) {
    const view = this.js.untimed(() => allOf(this.root).find(other => other.tag === tag));
    if (!view) return;
    const [layoutMeasurement, contentSize] = [this.frameOf(view)!, this.frameOf(view.children[0])!];
    const within = (offset: number, side: 'width' | 'height') =>
      Math.max(0, Math.min(offset, contentSize[side] - layoutMeasurement[side]));
    const contentOffset = { x: within(x, 'width'), y: within(y, 'height') };
    this.sendIfNews(view, 'topScroll', { contentOffset, contentSize, layoutMeasurement });
  }

  private draw() {
    if (this.drawn === this.root) return;
    this.drawn = this.root;
    this.onDraw?.();
    this.js.later(() => this.tellViews());
  }

  private tellViews() {
    for (const view of this.js.untimed(() => allOf(this.root))) {
      if (isModal(view)) this.sendIfNews(view, 'topShow');
      const frame = view.props.onLayout && this.frameOf(view);
      if (!frame) continue;
      const { x, y, width, height } = frame;
      this.sendIfNews(view, 'topLayout', { layout: { x, y, width, height } });
    }
  }
}

const copyOf = (view: View, changed: Props, children: View[]): View => ({
  ...view,
  props: { ...view.props, ...changed },
  children,
});
