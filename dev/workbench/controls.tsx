interface Props<T> {
  label: string;
  value: T;
  onChange(value: T): void;
}

export function Select<T extends string>({
  label,
  value,
  options,
  onChange,
}: Props<T> & { options: Record<T, string> }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as T)}>
        {Object.entries<string>(options).map(([key, text]) => (
          <option key={key} value={key}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Toggle({ label, value, onChange }: Props<boolean>) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export function Degrees({ label, value, onChange }: Props<number>) {
  return (
    <label>
      {label}
      <input
        type="number"
        step="0.001"
        defaultValue={value}
        onChange={event => onChange(Number(event.target.value))}
      />
    </label>
  );
}
