import {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';
import { isInput, isModal, textOf, type View } from './views';

export interface Screen {
  width: number;
  height: number;
  /** Pixels to a dp. */
  scale: number;
  fontScale: number;
}

export interface Frame {
  /** From the parent's corner. */
  x: number;
  y: number;
  width: number;
  height: number;
  /** From the screen's corner, with nothing scrolled. */
  pageX: number;
  pageY: number;
}

type Setter = (node: Node, value: any) => void;

/** Yoga's constant for a CSS keyword: "flex-end" is `FlexEnd`. */
const named = <T>(constants: Record<string, T | string>, keyword: string) =>
  Object.entries(constants).find(([name]) => name.toLowerCase() === keyword.replace('-', ''))![1] as T;

const SETTERS: Record<string, Setter> = {
  alignContent: (node, value) => node.setAlignContent(named(Align, value)),
  alignItems: (node, value) => node.setAlignItems(named(Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(named(Align, value)),
  display: (node, value) => node.setDisplay(named(Display, value)),
  flexDirection: (node, value) => node.setFlexDirection(named(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(named(Wrap, value)),
  justifyContent: (node, value) => node.setJustifyContent(named(Justify, value)),
  overflow: (node, value) => node.setOverflow(named(Overflow, value)),
  position: (node, value) => node.setPositionType(named(PositionType, value)),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};
const SIZES = ['Width', 'Height', 'MinWidth', 'MinHeight', 'MaxWidth', 'MaxHeight', 'AspectRatio'] as const;
for (const name of [...SIZES, 'Flex', 'FlexGrow', 'FlexShrink', 'FlexBasis'] as const) {
  SETTERS[name[0].toLowerCase() + name.slice(1)] = (node, value) => node[`set${name}`](value);
}
const SIDES = ['Left', 'Right', 'Top', 'Bottom', 'Start', 'End'] as const;
for (const side of SIDES) SETTERS[side.toLowerCase()] = (node, value) => node.setPosition(Edge[side], value);
for (const side of ['', ...SIDES, 'Horizontal', 'Vertical'] as const) {
  const edge = Edge[side || 'All'];
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
}

/** The width of a usual letter, in font sizes. No font is read, so each text's size is an estimate. */
const LETTER_WIDTH = 0.55;

function measureText(view: View, room: number, fontScale: number) {
  const { fontSize = 14, lineHeight = 1.2 * fontSize, numberOfLines, text, placeholder } = view.props;
  const letter = LETTER_WIDTH * fontSize * fontScale;
  const lines: number[] = [];
  for (const word of (text || placeholder || textOf(view)).split(' ')) {
    const longer = (lines.at(-1) ?? NaN) + (1 + word.length) * letter;
    if (longer <= room) lines[lines.length - 1] = longer;
    else lines.push(word.length * letter);
  }
  return {
    width: Math.min(room, Math.ceil(Math.max(...lines))),
    height: Math.min(lines.length, numberOfLines || Infinity) * lineHeight * fontScale,
  };
}

/** React Native keeps Yoga's old departures from CSS. Without them, Yoga lays out as a browser does. */
const ERRATA = { phone: Errata.All, browser: Errata.None };

export type LayOut = (root: View, screen: Screen, as: keyof typeof ERRATA) => Map<number, Frame>;

/** Gives a function that finds the frame of each view, by tag. */
export async function loadLayout(): Promise<LayOut> {
  const yoga = await loadYoga();
  return (root, { width, height, fontScale }, as) => {
    const config = yoga.Config.create();
    config.setErrata(ERRATA[as]);
    config.setPointScaleFactor(0);

    function build(view: View): Node {
      const node = yoga.Node.create(config);
      const style =
        view === root || isModal(view) ? { ...view.props, left: 0, top: 0, width, height } : view.props;
      for (const [name, value] of Object.entries(style)) if (value != null) SETTERS[name]?.(node, value);
      if (view.type === 'RCTText' || isInput(view)) {
        node.setMeasureFunc((room, mode) =>
          measureText(view, mode === MeasureMode.Undefined ? Infinity : room, fontScale),
        );
      } else if (!view.type.startsWith('RNSVG')) {
        view.children.forEach((child, i) => node.insertChild(build(child), i));
      }
      return node;
    }

    const frames = new Map<number, Frame>();
    function read(view: View, node: Node, parent = { pageX: 0, pageY: 0 }) {
      const { left: x, top: y, ...size } = node.getComputedLayout();
      const [pageX, pageY] = [parent.pageX + x, parent.pageY + y];
      frames.set(view.tag, { x, y, width: size.width, height: size.height, pageX, pageY });
      const corner = isModal(view) ? undefined : { pageX, pageY };
      for (let i = 0; i < node.getChildCount(); i++) read(view.children[i], node.getChild(i), corner);
    }

    const tree = build(root);
    tree.calculateLayout(width, height);
    read(root, tree);
    tree.freeRecursive();
    config.free();
    return frames;
  };
}
