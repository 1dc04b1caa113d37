import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LineChip } from '../../../components/common';
import { Badge, Card, Icon, Row, Text, Touch } from '../../../components/ui';
import type { CallText, RideText } from '../../../i18n/journey';
import { space } from '../../../theme';
import { TimelineRow } from './TimelineRow';

interface Props {
  ride: RideText;
  onOpenStation(call: CallText): void;
}

export function RideCard({ ride: { sections, sentences, length }, onOpenStation }: Props) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);

  /** A call with a sentence is one that the rider acts at. */
  const callRow = (call: CallText, above?: string, below?: string, sentence?: string) => (
    <Touch
      key={`${call.stationId} ${call.at}`}
      aria-label={sentence}
      accessibilityHint={t('route.openTimetable')}
      onPress={() => onOpenStation(call)}
    >
      <TimelineRow time={call.time} above={above} below={below} marker={sentence ? 'major' : 'minor'}>
        <Text type={sentence ? 'value' : 'body'}>{call.name}</Text>
        {call.mark !== undefined && <Badge tone="caution" label={call.mark} />}
      </TimelineRow>
    </Touch>
  );
  const folds = sections.some(section => section.calls.length > 2);
  const last = sections[sections.length - 1];

  return (
    <Card style={styles.card}>
      {sections.map(({ line, lineName, sign, direction, calls }, i) => (
        <Fragment key={i}>
          {callRow(calls[0], sections[i - 1]?.line.colour, line.colour, sentences[i])}
          <TimelineRow time={calls[0].time} above={line.colour}>
            {i > 0 && <Badge tone="good" label={t('route.stay')} />}
            <Row style={styles.line}>
              <LineChip line={line} />
              <Text type="label">{lineName}</Text>
            </Row>
            <Text type="label" style={styles.line}>
              {sign}
            </Text>
            <Text type="caption" ink="quiet">
              {direction}
            </Text>
          </TimelineRow>
          {i === 0 && (
            <Touch
              disabled={!folds}
              aria-expanded={folds ? unfolded : undefined}
              aria-label={length}
              onPress={() => setUnfolded(!unfolded)}
            >
              <TimelineRow time={calls[0].time} above={line.colour}>
                <Text type="label" ink={folds ? 'accent' : 'quiet'}>
                  {length}
                </Text>
                {folds && <Icon glyph={unfolded ? faChevronUp : faChevronDown} size={12} />}
              </TimelineRow>
            </Touch>
          )}
          {unfolded && calls.slice(1, -1).map(call => callRow(call, line.colour, line.colour))}
        </Fragment>
      ))}
      {callRow(last.calls[last.calls.length - 1], last.line.colour, undefined, sentences[sections.length])}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  line: { width: '100%' },
});
