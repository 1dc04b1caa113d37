import { isOneSlipFrom, spellingsOf } from './spelling';

/** One spelling of one name, without spaces. `tails` start at its second word, its third, and so on. */
interface Key {
  whole: string;
  tails: string[];
  /** False only for the thing's own name, written in full. */
  isVariant: boolean;
  alias?: string;
  /** A code counts only when typed whole and right. */
  isCode?: boolean;
}

export interface Named<Thing> {
  thing: Thing;
  keys: Key[];
}

export interface Fit {
  /** Lower is better, and equal scores are equally likely. */
  score: number;
  isWhole: boolean;
  /** The other name or the code that was typed, if not the thing's own name. */
  alias?: string;
}

export type Test = (key: Key, typed: string) => boolean;

const equals = (target: string, typed: string) => target === typed;
const starts = (target: string, typed: string) => target.startsWith(typed);

export const whole: Test = (key, typed) => key.whole === typed;
export const beginning: Test = (key, typed) => key.whole.startsWith(typed);
export const laterWord: Test = (key, typed) => key.tails.some(tail => tail.startsWith(typed));
export const anyPart: Test = (key, typed) => !key.isVariant && key.whole.includes(typed);
export const slipInWhole: Test = (key, typed) => isOneSlipFrom(typed, key.whole, equals);
export const slipInBeginning: Test = (key, typed) => isOneSlipFrom(typed, key.whole, starts);
export const slipInLaterWord: Test = (key, typed) =>
  key.tails.some(tail => isOneSlipFrom(typed, tail, starts));

const keysOf = (name: string, alias?: string): Key[] =>
  spellingsOf(name).map((words, i) => ({
    whole: words.join(''),
    tails: words.slice(1).map((_, from) => words.slice(from + 1).join('')),
    isVariant: i > 0 || alias !== undefined,
    alias,
  }));

export function named<Thing>(
  thing: Thing,
  { name, nameId, aliases = [] }: { name: string; nameId?: string; aliases?: string[] },
  code?: string,
): Named<Thing> {
  const keys = keysOf(name).concat(nameId ? keysOf(nameId) : [], ...aliases.map(each => keysOf(each, each)));
  if (code) keys.push({ whole: code.toLowerCase(), tails: [], isVariant: true, alias: code, isCode: true });
  return { thing, keys };
}

/** The things with a name that passes one of the tests. Both the tests and the answer are best first. */
export function fitting<Thing>(candidates: Named<Thing>[], tests: Test[], typed: string): (Thing & Fit)[] {
  const found: (Thing & Fit)[] = [];
  for (const { thing, keys } of candidates) {
    for (let i = 0; i < tests.length; i++) {
      const isWhole = tests[i] === whole;
      const key = keys.find(each => (isWhole || !each.isCode) && tests[i](each, typed));
      if (!key) continue;
      found.push({ ...thing, score: 2 * i + Number(key.isVariant), isWhole, alias: key.alias });
      break;
    }
  }
  return found.sort((a, b) => a.score - b.score);
}
