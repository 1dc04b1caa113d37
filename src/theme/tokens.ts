import { Dimensions } from 'react-native';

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
  step: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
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
/** What a rider has left alone this long is likely to be their choice, so its answer is drawn ahead. */
export const AT_REST_MS = 150;
