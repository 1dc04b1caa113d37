// These run in the page.

/** Doubles all text, as the phone's largest text setting does. */
export function doubleText() {
  for (const { style } of [...document.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px')) style[property] = `${2 * parseFloat(style[property])}px`;
    }
  }
}

/** Text that leaves the screen or its own box, words broken across lines, and targets under 44 dp. */
export function layoutFaults() {
  const screen = [...document.querySelectorAll('[aria-modal]')].pop() ?? document.body;
  const faults = [];
  const texts = document.createTreeWalker(screen, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    const holder = node.parentElement;
    if (!holder.checkVisibility()) continue;
    const around = [];
    for (let box = holder; box && getComputedStyle(box).overflowX !== 'auto'; box = box.parentElement) {
      around.push(box);
    }
    for (const word of node.data.matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const [first, ...more] = range.getClientRects();
      const escapes = box => first.left < box.left - 1 || first.right > box.right + 1;
      const width = [first, ...more].reduce((sum, part) => sum + part.width, 0);
      if (around.map(box => box.getBoundingClientRect()).some(box => box.width > 0 && escapes(box))) {
        faults.push(`cut off: ${word[0]}`);
      }
      // A word that is nearly as wide as the screen has to break.
      if (more.some(part => part.top > first.top) && width < 0.75 * innerWidth) {
        faults.push(`broken: ${word[0]}`);
      }
    }
  }
  for (const target of screen.querySelectorAll(
    'button, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=switch]',
  )) {
    const { width, height } = target.getBoundingClientRect();
    const reachable = target.checkVisibility() && !target.closest('[aria-hidden=true]');
    if (reachable && Math.min(width, height) < 43.5) {
      faults.push(`small: ${target.ariaLabel ?? target.textContent}`);
    }
  }
  return faults;
}
