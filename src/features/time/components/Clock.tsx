import { StyleSheet, useWindowDimensions } from 'react-native';
import { useWording } from '../../../components/common';
import { Row } from '../../../components/ui';
import { space } from '../../../theme';
import { sinceMidnight, type Minute } from '../../../transit/clock';
import { shifted, turnTo, withTime, type Draft } from '../draft';
import { Dial } from './Dial';

const WIDEST_DIAL = 170;

interface Props {
  at: Minute;
  now: Minute;
  /** A finger can move several times between two draws, so each change starts from the one before. */
  onChange(change: (from: Draft) => Draft): void;
}

/** The hour and minute dials, geared together. */
export function Clock({ at, now, onChange }: Props) {
  const { t } = useWording();
  const width = Math.min(WIDEST_DIAL, (useWindowDimensions().width - 3 * space.m) / 2);
  const setHour = (hour: number) => onChange(from => withTime(from, hour * 60 + (from.at % 60), now));

  return (
    <Row wrap style={styles.dials}>
      <Dial
        label={t('time.hour')}
        value={Math.floor(sinceMidnight(at) / 60)}
        steps={24}
        markEvery={3}
        width={width}
        onPoint={setHour}
        onSlide={setHour}
        onStep={by => onChange(from => shifted(from, by * 60, now))}
      />
      <Dial
        label={t('time.minute')}
        value={at % 60}
        steps={60}
        markEvery={10}
        width={width}
        onPoint={minute => onChange(from => shifted(from, minute - (from.at % 60), now))}
        onSlide={minute => onChange(from => shifted(from, turnTo(minute, from.at), now))}
        onStep={by => onChange(from => shifted(from, by, now))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ dials: { justifyContent: 'space-around' } });
