export const LABEL_LIMIT = 40;

export const endsText = (names: readonly string[]): string => names.join(' → ');

const initialsOf = (name: string) => name.replace(/(\S)\S*\s*/g, '$1');

/** A new bookmark's name. Where it would not fit, the longer station goes by its initials, as JIS and UI do. */
export function defaultLabel([origin, destination]: readonly string[]): string {
  const candidates = [
    [origin, destination],
    origin.length > destination.length
      ? [initialsOf(origin), destination]
      : [origin, initialsOf(destination)],
  ].map(endsText);
  return (
    candidates.find(label => label.length <= LABEL_LIMIT) ??
    endsText([origin, destination].map(initialsOf)).slice(0, LABEL_LIMIT)
  );
}
