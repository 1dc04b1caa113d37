// What the KRL sources do not say themselves. Check the train numbers when a new timetable comes out.

/** The boards' names for our lines. Any other is a regional train or an empty one. */
export const boardLines: Record<string, string> = {
  'COMMUTER LINE BOGOR': 'krl-bogor',
  'COMMUTER LINE CIKARANG': 'krl-cikarang',
  'COMMUTER LINE RANGKASBITUNG': 'krl-rangkasbitung',
  'COMMUTER LINE TANGERANG': 'krl-tangerang',
  'COMMUTER LINE TANJUNGPRIUK': 'krl-tanjung-priok',
};

/** Stations that the operator lists under Greater Jakarta, but that no KRL train serves: the Merak line. */
export const otherStations = ['JBU', 'CT', 'CKL', 'WLT', 'SG', 'KRA', 'TOJB', 'CLG', 'KEN', 'MER'];

/** By station, the trains that are listed there but take no passengers. */
export const closedCalls: Record<string, string[]> = { 'krl-mri': ['5701', '5004'] };

/** By station, the trains that the open copy lists there although the operator does not: 2203, 2207 … 2263. */
export const callsAddedByOpenCopy: Record<string, string[]> = {
  'krl-jis': Array.from({ length: 16 }, (_, i) => String(2203 + 4 * i)),
};

/** A train that ends here goes on, with its riders, as one that leaves this soon by the loop's other side. */
export const loop = { stationId: 'krl-kpb', sides: ['krl-ak', 'krl-rjw'], withinMinutes: 5 };

/** Trains that go on, with their riders, along another line. */
export const lineChanges = [
  { from: '2115', to: '5776', stationId: 'krl-du', withinMinutes: 15 },
  { from: '5747', to: '2124', stationId: 'krl-du', withinMinutes: 15 },
];
