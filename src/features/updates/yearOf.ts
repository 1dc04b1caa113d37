import { dateOf, midnightOf, type Day } from '../../transit/clock';

/** The dates of this feature can be years old, so they carry their year. */
export const yearOf = (day: Day): string => dateOf(midnightOf(day)).slice(0, 4);
