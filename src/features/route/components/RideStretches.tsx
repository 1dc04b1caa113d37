import { Fragment, memo, useState } from 'react';
import { useWording } from '../../../components/common';
import { rideText } from '../../../i18n/journey';
import { useDataset } from '../../../store/useDataset';
import { useColours } from '../../../theme';
import type { Minute } from '../../../transit/clock';
import type { Ride } from '../../../transit/itinerary';
import { nearestCall } from '../../../transit/progress';
import type { Result } from '../result';
import { Stretch } from './Stretch';
import { TrainRow } from './TrainRow';

interface Props extends Pick<Result, 'onOpenStation'> {
  ride: Ride;
  isPast: boolean;
  /** The time, while the timetable has the rider on this train. */
  aboardAt?: Minute;
}

/** A ride up to its last stop: where to board, any change of number, and the stops that fold out. */
export const RideStretches = memo(({ ride, isPast, aboardAt, onOpenStation }: Props) => {
  const wording = useWording();
  const { t, time, station } = wording;
  const dataset = useDataset();
  const colours = useColours();
  const [unfolded, setUnfolded] = useState(false);
  const text = rideText(wording, ride);
  const stops = ride.sections.flatMap(({ calls, heading }, section) =>
    calls
      .slice(0, unfolded ? -1 : 1)
      .map((call, i) => ({ call, line: dataset.line(heading.lineId), section, opens: i === 0 })),
  );
  const stopsPassed = aboardAt === undefined ? 0 : stops.filter(({ call }) => call.at <= aboardAt).length;

  return stops.map(({ call, line, section, opens }, i) => {
    const isBehind = isPast || i < stopsPassed;
    const colour = isBehind ? colours.tintBorder : line.colour;
    const name = station(call.stationId);
    return (
      <Fragment key={opens ? section : `${section} ${call.stationId}`}>
        <Stretch
          time={time(call.at)}
          name={name}
          kind={opens ? 'major' : 'minor'}
          ink={isBehind || !opens ? 'quiet' : 'text'}
          spoken={opens ? t(i === 0 ? 'journey.boardAt' : 'journey.stayAt', { station: name }) : name}
          tag={i === 0 ? text.track : opens ? t('journey.stay') : undefined}
          dotColour={colour}
          rail={{ colour }}
          onPress={() => onOpenStation(call)}
        >
          {opens && (
            <TrainRow
              line={line}
              text={text.sections[section]}
              warnings={i === 0 ? text.warnings : []}
              unfolded={ride.sections[section].calls.length > 2 ? unfolded : undefined}
              onToggle={() => setUnfolded(!unfolded)}
            />
          )}
        </Stretch>
        {aboardAt !== undefined && i === stopsPassed - 1 && (
          <Stretch
            time={t('route.now')}
            name={t('journey.near', { station: station(nearestCall(ride, aboardAt).stationId) })}
            kind="now"
            ink="accent"
            dotColour={colours.accent}
            rail={{ colour: line.colour }}
          />
        )}
      </Fragment>
    );
  });
});
