import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../../../dev/testing/scratch';

/** A toy line of three stops. Trip "out" goes on as "back", and "late" has two calls in one minute. */
export const SAMPLE = {
  'stops.txt': 'stop_id,stop_name\na,"A, the first"\nb,B\nc,C\n',
  'routes.txt': 'route_id,route_type\nred,2\n',
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
work,1,1,1,1,1,0,0,20261221,20271231
rest,0,0,0,0,0,1,1,20261221,20271231
`,
  'calendar_dates.txt': 'service_id,date,exception_type\nwork,20270817,2\nrest,20270817,1\n',
  'feed_info.txt': 'feed_lang,feed_start_date\nid,20261228\n',
  'trips.txt':
    'route_id,service_id,trip_id,trip_short_name\nred,work,out,1\nred,work,back,2\nred,rest,late,\n',
  'stop_times.txt': `trip_id,departure_time,stop_id,stop_sequence,timepoint
out,05:07:00,a,1,1
out,05:12:00,c,2,1
back,05:15:00,c,1,1
back,13:20:00,a,2,1
late,23:58:00,a,5,1
late,24:22:00,c,9,1
late,24:22:00,b,10,0
`,
  'transfers.txt': `from_stop_id,to_stop_id,from_trip_id,to_trip_id,transfer_type,min_transfer_time
a,b,,,2,420
c,c,out,back,4,
`,
};

/** The sample's folder, with these files in place of its own. Null leaves one out. */
export function sampleWith(files = {}) {
  const folder = scratchFolder();
  for (const [name, text] of Object.entries({ ...SAMPLE, ...files })) {
    if (text !== null) writeFileSync(join(folder, name), text);
  }
  return folder;
}

export const edited = (name, text, replacement) =>
  sampleWith({ [name]: SAMPLE[name].replace(text, replacement) });
