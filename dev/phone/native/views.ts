/** A node of the tree that React commits. Its style is among its props. A change makes a copy. */
export interface View {
  tag: number;
  type: string;
  props: Record<string, any>;
  children: View[];
  /** React's own, which events are sent to. */
  handle?: object;
}

export const allOf = (view: View): View[] => [view, ...view.children.flatMap(allOf)];

export const textOf = (view: View): string =>
  view.type === 'RCTRawText' ? view.props.text : view.children.map(textOf).join('');

export const isInput = (view: View) => view.type.includes('TextInput');
export const isModal = (view: View) => view.type.endsWith('ModalHostView');
