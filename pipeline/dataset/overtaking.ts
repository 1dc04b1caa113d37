import type { Schedule } from '../../src/transit/search/schedule';
import { departuresOf, timeAt, TRAIN_MASK } from '../../src/transit/search/departures';

/** Marks, in the schedule and in its patterns, each train that a later one from the same node gets past. */
export function markOvertaken(schedule: Schedule) {
  for (const node of schedule.nodes) {
    const lastFirst = departuresOf(schedule, node)
      .map(departure => departure & TRAIN_MASK)
      .reverse();
    for (let ahead = node.next; ahead; ahead = ahead.next) {
      let earliest = Infinity;
      for (const train of lastFirst) {
        const arrival = timeAt(schedule, train, ahead.arrivalSlot);
        if (arrival > earliest) schedule.overtaken[train] = 1;
        else earliest = arrival;
      }
    }
  }
  for (const { pattern, dayType, first } of schedule.groups) {
    const trains = pattern[dayType];
    trains.overtaken = [...trains.gaps.keys()].filter(train => schedule.overtaken[first + train]);
  }
}
