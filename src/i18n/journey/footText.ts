import { signText } from '../../transit/guidance';
import type { OnFoot } from '../../transit/itinerary';
import type { Voice } from './voice';

export interface FootText {
  kind: 'foot';
  title: string;
  /** The walk and the wait after it. */
  minutes: number;
  badge: { label: string; tone: 'good' | 'caution' | 'neutral' };
  steps: string[];
  note: string;
  ifMissed?: string;
}

/** For a station without guidance. It never says to change to the line that the rider is on. */
function plainSteps(voice: Voice, { connection, fromLineId }: OnFoot): string[] {
  if (!connection) return [];
  const { t, dataset } = voice;
  const { train } = connection;
  return [
    train.lineId === fromLineId
      ? t('route.changeTrain', { sign: signText(dataset, train) })
      : t('route.changeLine', { line: voice.line(train.lineId) }),
    t('route.followSigns', { station: dataset.station(train.direction).name }),
  ];
}

function badgeOf(voice: Voice, { connection, fromLineId, start, walkMinutes }: OnFoot): FootText['badge'] {
  const { t } = voice;
  if (!connection) {
    return { label: t('route.arriveAt', { time: voice.markedTime(start + walkMinutes) }), tone: 'neutral' };
  }
  if (!fromLineId) return { label: t('route.setOff', { time: voice.markedTime(start) }), tone: 'caution' };
  const duration = voice.roughly + voice.duration(connection.spare);
  return connection.tight
    ? { label: t('route.tight', { duration }), tone: 'caution' }
    : { label: t('route.spare', { duration }), tone: 'good' };
}

export function footText(voice: Voice, foot: OnFoot): FootText {
  const { t, dataset } = voice;
  const { connection } = foot;
  const isChange = foot.stationId === foot.toStationId;
  const steps = voice.language === 'id' ? foot.stepsId : foot.stepsEn;
  const walkTime = t('route.walkTime', { duration: voice.duration(foot.walkMinutes) });
  const ifMissed = connection?.ifMissed
    ? t('route.ifMissed', { time: voice.markedTime(connection.ifMissed) })
    : t('route.ifMissedLast');
  return {
    kind: 'foot',
    title: isChange
      ? t('route.changeAt', { station: voice.station(foot.stationId) })
      : t('route.walkTo', { station: voice.withMode(dataset.station(foot.toStationId)) }),
    minutes: foot.walkMinutes + (connection?.spare ?? 0),
    badge: badgeOf(voice, foot),
    steps: steps.length > 0 ? steps : plainSteps(voice, foot),
    note: isChange && steps.length > 0 ? `${walkTime} ${t('route.tracksChange')}` : walkTime,
    ifMissed: connection?.tight ? ifMissed : undefined,
  };
}
