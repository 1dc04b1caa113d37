import { dayOf, minuteAt, type Day } from '../clock';

export const VERSION_PATTERN = /^\d{1,4}\.\d{1,2}\.\d{1,2}\.\d{1,4}$/;

/** The version of a dataset with estimated times. Every other version is newer. */
export const ESTIMATED_VERSION = '0.0.0.0';

/** "2027-01-09" and 2 make "2027.1.9.2". A local build is number 0; publishing counts from 1. */
export const versionOf = (date: string, number: number): string =>
  [...date.split('-').map(Number), number].join('.');

export function dayOfVersion(version: string): Day {
  const [year, month, date] = version.split('.').map(Number);
  return dayOf(minuteAt(Date.UTC(year, month - 1, date)));
}

export function isNewer(version: string, than: string): boolean {
  const other = than.split('.');
  const differences = version.split('.').map((part, i) => Number(part) - Number(other[i]));
  return (differences.find(difference => difference !== 0) ?? 0) > 0;
}

/** For riders: a local build shows its date alone. */
export const shortVersion = (version: string): string =>
  version === ESTIMATED_VERSION ? version : version.replace(/\.0$/, '');
