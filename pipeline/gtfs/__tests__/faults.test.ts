import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { readFeed } from '../readFeed';
import { edited, sampleWith } from './sample';

test.each([
  ['stop_times.txt', '05:12:00', '05:72:00', 'line 3: departure_time "05:72:00" is not a time'],
  ['stop_times.txt', '05:12:00', '0.2167', 'line 3: departure_time "0.2167" is not a time'],
  ['stop_times.txt', '05:12:00', '0.25', 'line 3: departure_time "0.25" is not a time'],
  ['stop_times.txt', '05:12:00', '27:00:00', 'line 3: departure_time "27:00:00" is not a time'],
  ['stop_times.txt', '05:12:00', '', 'line 3: departure_time is empty'],
  ['stop_times.txt', '05:12:00', '05:06:00', 'line 3: times must rise, but c at 05:06 follows a at 05:07'],
  ['stop_times.txt', 'c,2', 'c,1', 'line 3: the trip has stop_sequence 1 twice'],
  ['stop_times.txt', 'c,2', 'd,2', 'line 3: stop_id "d" is not in stops.txt'],
  ['stop_times.txt', 'c,2', 'c,2,1', 'line 3: 6 values are under 5 columns'],
  ['stop_times.txt', 'c,2', '"c,2', 'line 3: quote not closed'],
  ['stop_times.txt', 'back', '\r\n,,,,\r\nbak', 'line 6: trip_id "bak" is not in trips.txt'],
  ['stop_times.txt', 'stop_id', 'stop', 'line 1: the header lacks stop_id'],
  ['stop_times.txt', 'timepoint', 'Stop_ID', 'line 1: the header has stop_id twice'],
  ['stop_times.txt', 'timepoint', 'pickup_type', 'line 2: only a last call may bar boarding'],
  ['stop_times.txt', 'timepoint', 'drop_off_type', 'line 3: only a first call may bar getting off'],
  ['stop_times.txt', /.*/s, '', 'line 1: the file is empty'],
  ['trips.txt', 'out,1', 'out,"1,100"', 'line 2: trip_short_name "1,100" must hold no comma'],
  ['trips.txt', 'back', 'out', 'line 3: trip_id "out" is listed twice'],
  ['trips.txt', 'rest', 'feast', 'line 4: service_id "feast" is not in calendar.txt'],
  ['trips.txt', 'red', 'blue', 'line 2: route_id "blue" is not in routes.txt'],
  ['trips.txt', /$/, 'red,work,extra', 'line 5: the trip has fewer than two calls'],
  ['calendar.txt', '0,1,1,', '0,1,0,', 'line 3: a service must run on all or none of saturday, sunday'],
  ['calendar.txt', '20261221,20271231', '20250101,20251231', 'line 2: this service ends before 2026-12-21'],
  [
    'calendar_dates.txt',
    '20270817',
    '05/01/2027',
    'line 2: date "05/01/2027" could be 2027-01-05 or 2027-05-01',
  ],
  ['calendar_dates.txt', '20270817', '20270230', 'line 2: date "20270230" is not a date'],
  ['calendar_dates.txt', '20270817,2', '20270821,1', 'line 2: the only exception allowed is a holiday'],
  ['transfers.txt', '420', '7 min', 'line 2: min_transfer_time "7 min" is not a whole number'],
  ['transfers.txt', '2,420', '3,', 'line 2: the planner cannot forbid a transfer'],
  ['transfers.txt', /$/, 'a,b,,,2,60', 'line 4: a to b is listed twice'],
  ['transfers.txt', /$/, 'c,c,out,back,4', 'line 4: an earlier row joins one of these trips'],
  ['transfers.txt', 'out,back', 'out,late', 'line 3: the two trips never run on the same day'],
  [
    'transfers.txt',
    'out,back',
    'back,out',
    'line 3: a train that ends at a at 13:20 cannot go on from a at 05:07',
  ],
])('%s with %j as %j: %s', (name, text, replacement, message) => {
  const folder = edited(name, text, replacement);
  expect(() => readFeed(folder)).toThrow(`${join(folder, name)}, ${message}`);
});

test('names a missing folder or file', () => {
  expect(() => readFeed('nowhere')).toThrow('nowhere: there is no such folder or zip file.');
  expect(() => readFeed(sampleWith({ 'trips.txt': null }))).toThrow('trips.txt: the file is missing.');
});

test('refuses a huge file unread', () => {
  const folder = sampleWith();
  truncateSync(join(folder, 'stop_times.txt'), 61e6);
  expect(() => readFeed(folder)).toThrow('stop_times.txt: the file is over 60 MB.');
});
