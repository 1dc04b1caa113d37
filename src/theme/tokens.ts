import { Dimensions } from 'react-native';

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

export const fonts = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

export const typeScale = {
  dial: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  wordmark: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  value: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
};

const widthScale = Math.min(1.2, Math.max(0.95, Dimensions.get('window').width / 360));
const scaled = (size: number) => Math.round(size * widthScale);

export const space = { xs: scaled(4), s: scaled(8), m: scaled(16), l: scaled(24), xl: scaled(32) };
export const radius = { badge: 6, card: 12, overlay: 18, form: 20, pill: 999 };
export const size = { chip: 24, target: 44, action: 48, button: 54, bar: 56 };
export const floating = { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)' };
export const MOTION_MS = 250;
