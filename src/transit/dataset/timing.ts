// A timing has one character for each hop: "0" to "9", and on up the character table for more minutes.
// That is half the bytes of a list of numbers, and far quicker to parse.

export const ZERO = '0'.charCodeAt(0);

export const packTiming = (minutes: number[]): string =>
  String.fromCharCode(...minutes.map(hop => ZERO + hop));

export const unpackTiming = (timing: string): number[] =>
  timing.split('').map(hop => hop.charCodeAt(0) - ZERO);
