const SHORT_FORMS = new Map([
  ['pasar', ['ps']],
  ['kampung', ['kp']],
  ['tanjung', ['tj', 'tg']],
  ['tanah', ['tn']],
  ['pondok', ['pd']],
  ['universitas', ['univ']],
  ['jakarta', ['jkt']],
  ['1', ['i']],
  ['2', ['ii']],
]);

/** Without case, accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s.,;:'’"()/_–-]+/)
    .filter(Boolean);

/** A name's words in full, and then with each mix of short forms. */
export const spellingsOf = (name: string): string[][] =>
  wordsOf(name).reduce<string[][]>(
    (starts, word) =>
      starts.flatMap(start => [word, ...(SHORT_FORMS.get(word) ?? [])].map(form => [...start, form])),
    [[]],
  );

/** Whether `typed` matches after one letter is changed, dropped, added, or swapped with the next. */
export function isOneSlipFrom(
  typed: string,
  target: string,
  matches: (target: string, typed: string) => boolean,
): boolean {
  let i = 0;
  while (i < typed.length && typed[i] === target[i]) i++;
  const rest = (skipTarget: number, skipTyped: number) =>
    matches(target.slice(i + skipTarget), typed.slice(i + skipTyped));
  return (
    rest(1, 1) ||
    rest(1, 0) ||
    rest(0, 1) ||
    (typed[i] === target[i + 1] && typed[i + 1] === target[i] && rest(2, 2))
  );
}
