const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function luminance(hex: string): number {
  return CHANNEL_WEIGHTS.reduce((total, weight, i) => {
    const value = parseInt(hex.slice(1 + 2 * i, 3 + 2 * i), 16) / 255;
    return total + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** WCAG's ratio between two "#RRGGBB" colours. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** White where it reads well on a line's colour, else black, which then does. */
export const inkOn = (colour: string): string => (contrast(colour, '#FFFFFF') >= 4.5 ? '#FFFFFF' : '#000000');
