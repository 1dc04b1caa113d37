import { i18n } from '../../src/i18n';
import { isInput, isModal, textOf, type View } from './native/views';
import type { Phone } from './phone';

const TAP_MS = 80;
const HOLD_MS = 800;

/** A view and those in it, less the screens under the top one, one drawn ahead and the other tabs. */
function uncovered(view: View): View[] {
  const active = view.children.filter(child => child.props.activityState !== 0);
  const children = view.type === 'RNSScreenStack' ? active.slice(-1) : active;
  return [view, ...children.flatMap(uncovered)];
}

const nameOf = (view: View): string => view.props.accessibilityLabel ?? textOf(view);
const isControl = (view: View) => view.type === 'RCTView' && view.props.focusable && view.props.accessible;

/** Works the app by touch, finding each control by the words that a screen reader would say. */
export class Rider {
  t;

  constructor(public phone: Phone) {
    this.t = i18n.getFixedT(phone.model.language);
  }

  /** A sheet or a dialog covers all the rest. What must be scrolled to counts as within reach. */
  get reachable(): View[] {
    const views = uncovered(this.phone.app.surface.root);
    const modal = views.filter(isModal).at(-1);
    return modal ? uncovered(modal) : views;
  }

  get texts(): string[] {
    return this.reachable.filter(view => view.type === 'RCTText').map(textOf);
  }

  sees = (words: string): boolean => this.texts.some(text => text.includes(words));

  expect(words: string) {
    if (!this.sees(words)) throw new Error(`"${words}" is not on screen, among: ${this.texts.join(' | ')}`);
  }

  /** The control of that name, or else the first whose name has those words. */
  private control(name: string): View {
    const controls = this.reachable.filter(isControl);
    const control =
      controls.find(view => nameOf(view) === name) ?? controls.find(view => nameOf(view).includes(name));
    if (!control) {
      throw new Error(`No control is called "${name}", among: ${controls.map(nameOf).join(' | ')}`);
    }
    return control;
  }

  /** The name of the radio button after the chosen one. A list reuses its rows, so only their places tell. */
  get nextChoice(): string {
    const placeOf = (view: View) => this.frameOf(view).pageX + this.frameOf(view).pageY;
    const radios = this.reachable
      .filter(view => view.props.role === 'radio')
      .sort((a, b) => placeOf(a) - placeOf(b));
    const chosen = radios.findIndex(view => view.props.accessibilityState.checked);
    if (chosen < 0) throw new Error(`None is chosen, among: ${radios.map(nameOf).join(' | ')}`);
    return nameOf(radios[chosen + 1]);
  }

  private frameOf = (view: View) => this.phone.app.surface.frameOf(view)!;

  tap(name: string, forMs = TAP_MS) {
    const { app, clock } = this.phone;
    const control = this.control(name);
    const { pageX, pageY, width, height } = this.frameOf(control);
    const finger = {
      identifier: 0,
      target: control.tag,
      pageX: pageX + width / 2,
      pageY: pageY + height / 2,
    };
    function send(type: string, isDown: boolean) {
      const touch = { ...finger, timestamp: clock.now };
      const event = { ...touch, changedTouches: [touch], touches: isDown ? [touch] : [] };
      app.js.run(() => app.surface.send(control, type, event, 'Discrete'));
    }
    send('topTouchStart', true);
    clock.pass(forMs);
    send('topTouchEnd', false);
    this.phone.settle();
  }

  hold = (name: string) => this.tap(name, HOLD_MS);

  /** Replaces what is in the first text field. */
  type(text: string) {
    const { js, surface } = this.phone.app;
    const input = this.reachable.find(isInput);
    if (!input) throw new Error(`There is nowhere to type "${text}".`);
    const eventCount = input.props.mostRecentEventCount + 1;
    js.run(() => surface.send(input, 'topChange', { text, eventCount }, 'Discrete'));
    this.phone.settle();
  }

  /** In the open station picker. */
  pick(station: string) {
    this.type(station);
    this.tap(`${station}, `);
  }

  chooseEnds(from: string, to: string) {
    this.tap(`${this.t('plan.from')}:`);
    this.pick(from);
    this.tap(`${this.t('plan.to')}:`);
    this.pick(to);
  }
}
