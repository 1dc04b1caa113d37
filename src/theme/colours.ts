export const lightColours = {
  accent: '#1344FF',
  filled: '#1344FF',
  onFilled: '#FFFFFF',
  tint: '#F0F4FF',
  tintBorder: '#C7D4FF',
  page: '#F1F3F5',
  card: '#FFFFFF',
  border: '#E5E7EB',
  text: '#1A1A1A',
  label: '#4B5563',
  quiet: '#5F6775',
  good: '#15803D',
  goodGround: '#F0FDF4',
  caution: '#A84B08',
  cautionGround: '#FFFBEB',
  cautionFill: '#FDE68A',
  error: '#C81E1E',
  errorGround: '#FEF2F2',
  scrim: 'rgba(12, 15, 20, 0.28)',
};
export type Colours = typeof lightColours;

export const darkColours: Colours = {
  accent: '#8FA8FF',
  filled: '#3560FF',
  onFilled: '#FFFFFF',
  tint: '#1B2547',
  tintBorder: '#2F4080',
  page: '#0E1116',
  card: '#181C23',
  border: '#2A303B',
  text: '#F2F4F7',
  label: '#C3C9D4',
  quiet: '#9AA3B2',
  good: '#5EDB8E',
  goodGround: '#10281A',
  caution: '#FBBF24',
  cautionGround: '#32250A',
  cautionFill: '#5C4410',
  error: '#FC9A9A',
  errorGround: '#391517',
  scrim: 'rgba(0, 0, 0, 0.56)',
};

/** The ink and the ground of a badge or a notice. */
export const tones = {
  neutral: { ink: 'label', ground: 'page' },
  accent: { ink: 'accent', ground: 'tint' },
  good: { ink: 'good', ground: 'goodGround' },
  caution: { ink: 'caution', ground: 'cautionGround' },
  error: { ink: 'error', ground: 'errorGround' },
} as const satisfies Record<string, Record<'ink' | 'ground', keyof Colours>>;
export type Tone = keyof typeof tones;
