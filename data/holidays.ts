/** National holidays run the weekend timetable. A decree sets them each year, so they are listed. */
export const holidays = [
  '2027-01-01',
  '2027-01-05',
  '2027-02-06',
  '2027-03-08',
  '2027-03-10',
  '2027-03-11',
  '2027-03-26',
  '2027-03-28',
  '2027-05-01',
  '2027-05-06',
  '2027-05-17',
  '2027-05-20',
  '2027-06-01',
  '2027-06-06',
  '2027-08-15',
  '2027-08-17',
  '2027-12-25',
  '2027-12-26',
];

/** The holidays that fall on the same date every year, as "MM-DD". */
export const fixedHolidays = ['01-01', '05-01', '06-01', '08-17', '12-25'];

/** Cuti bersama, set by the same decree. MRT and LRT are expected to run their weekend timetables. */
export const collectiveLeave = [
  '2027-02-05',
  '2027-03-09',
  '2027-03-12',
  '2027-03-15',
  '2027-03-25',
  '2027-05-18',
  '2027-05-19',
  '2027-12-24',
];
