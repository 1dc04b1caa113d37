import { signText } from '../../transit/guidance';
import type { Ride } from '../../transit/itinerary';
import type { Line } from '../../transit/model';
import type { Call } from '../../transit/sections';
import { dotted } from '../wording';
import type { Voice } from './voice';

export interface CallText extends Call {
  name: string;
  time: string;
  mark?: string;
}

export interface SectionText {
  line: Line;
  lineName: string;
  sign: string;
  direction: string;
  calls: CallText[];
}

export interface RideText {
  kind: 'ride';
  sections: SectionText[];
  /** The stops and the time of the whole leg. */
  length: string;
  sentences: string[];
}

export function rideText(voice: Voice, { leg, sections }: Ride): RideText {
  const { t } = voice;
  const texts = sections.map(({ boarding, calls }): SectionText => ({
    line: voice.dataset.line(boarding.lineId),
    lineName: voice.line(boarding.lineId),
    sign: t('route.to', { sign: signText(voice.dataset, boarding) }),
    direction: voice.directionAndNumber(boarding),
    calls: calls.map(call => ({
      ...call,
      name: voice.station(call.stationId),
      time: voice.time(call.at),
      mark: voice.mark(call.at),
    })),
  }));
  const stops = voice.counted('route.stops', leg.stops);
  const boardings = texts.map(({ lineName, sign, direction, calls: [first] }, i) =>
    t(i === 0 ? 'route.boardSpoken' : 'route.staySpoken', {
      time: voice.markedTime(first.at),
      station: first.name,
      train: dotted(lineName, sign, direction),
    }),
  );
  return {
    kind: 'ride',
    sections: texts,
    length: dotted(stops, voice.roughly + voice.duration(leg.arrive - leg.depart)),
    sentences: [
      ...boardings,
      t('route.alightSpoken', {
        station: voice.station(leg.toId),
        time: voice.markedTime(leg.arrive),
        stops,
      }),
    ],
  };
}
