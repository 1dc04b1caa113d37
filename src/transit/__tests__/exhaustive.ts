import { fromServiceTime } from '../clock';

/** Every ride that the timetable allows, from any call of a train to any later one. */
export function allRides(trips) {
  const hopsOf = trip => [
    ...trip.stops.slice(1).map((stop, i) => ({
      from: trip.stops[i].stationId,
      to: stop.stationId,
      depart: fromServiceTime(trip.stops[i].time),
      arrive: fromServiceTime(stop.time),
    })),
    ...(trip.continuesAs ? hopsOf(trips.find(next => next.id === trip.continuesAs)) : []),
  ];
  return trips
    .filter(trip => trip.dayType === 'weekday')
    .map(hopsOf)
    .flatMap(hops =>
      hops.flatMap(({ from, depart }, i) =>
        hops.slice(i).map(({ to, arrive }, more) => ({ from, depart, to, arrive, stops: more + 1 })),
      ),
    );
}

/** The options by the rules alone: any ride after any other, at any station, with no shortcut of the planner's. */
export function exhaustiveOptions({ rides, links, mayChange }, from, to, start) {
  const foot = (a, b) => links.findLast(link => link.fromId === a && link.toId === b)?.minutes ?? Infinity;
  const candidates = [{ arrive: start + foot(from, to), parts: 1, stops: 0, legs: 0 }];
  const best = new Map();
  const weight = way => way.parts * 1e6 + way.stops * 1e3 + way.legs;
  const open = [];
  function take(ride, before) {
    const way = { ride, parts: before.parts + 1, stops: before.stops + ride.stops, legs: before.legs + 1 };
    if (best.has(ride) && weight(best.get(ride)) <= weight(way)) return;
    best.set(ride, way);
    open.push(way);
  }
  for (const ride of rides) {
    const walks = ride.from !== from;
    if (ride.depart >= start + (walks ? foot(from, ride.from) : 0)) {
      take(ride, { parts: Number(walks), stops: 0, legs: 0 });
    }
  }
  for (const way of open) {
    const { to: station, arrive } = way.ride;
    candidates.push(
      station === to
        ? { ...way, arrive }
        : { ...way, arrive: arrive + foot(station, to), parts: way.parts + 1 },
    );
    const ready = Object.fromEntries(
      links
        .filter(link => link.fromId === station && mayChange(link))
        .map(link => [link.toId, arrive + link.minutes]),
    );
    for (const ride of rides) if (ride.depart >= ready[ride.from]) take(ride, way);
  }

  const ranked = candidates
    .filter(way => way.arrive < Infinity)
    .sort((a, b) => a.parts - b.parts || a.stops - b.stops || a.arrive - b.arrive || a.legs - b.legs);
  if (ranked.length === 0) return [];
  const lateBy = way => way.arrive - Math.min(...ranked.map(other => other.arrive));
  const quickest = ranked.find(way => lateBy(way) === 0);
  const first = ranked.find(way => lateBy(way) < 10 * Math.max(1, quickest.parts - way.parts));
  const plainest = ranked.find(way => lateBy(way) <= 60);
  return [first, lateBy(first) >= 3 && quickest, plainest.parts < first.parts && plainest]
    .filter(Boolean)
    .map(({ arrive, stops, legs }) => ({ arrive, stops, legs }));
}
