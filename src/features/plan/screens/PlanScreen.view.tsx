import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faArrowsUpDown } from '@fortawesome/free-solid-svg-icons/faArrowsUpDown';
import { StyleSheet } from 'react-native';
import { Page, StationChips, useWording } from '../../../components/common';
import { Badge, Button, Card, Chip, Icon, Notice, Row, Text } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import type { End } from '../../../store/usePlanForm';
import { radius, space } from '../../../theme';
import type { Minute, When } from '../../../transit/clock';
import { shortVersion } from '../../../transit/dataset/version';
import { MODES, type Mode, type Station } from '../../../transit/model';
import { presetAt, whenText } from '../../time';
import { FormRow } from '../components/FormRow';

export const PROMPTS = { originId: 'plan.chooseOrigin', destinationId: 'plan.chooseDestination' } as const;

interface Props {
  origin?: Station;
  destination?: Station;
  when: When;
  now: Minute;
  modes: Mode[];
  onEdit(field: End | 'when'): void;
  onSwap(): void;
  onToggleMode(mode: Mode): void;
  onNearest(): void;
  onFind(): void;
}

export function PlanView({ origin, destination, when, now, modes, onEdit, ...actions }: Props) {
  const wording = useWording();
  const { t } = wording;
  const dataset = useDataset();
  const preset = presetAt(when);
  const sameStation = origin !== undefined && origin === destination;
  const endRow = (end: End, station?: Station) => ({
    value: station ? wording.station(station.id) : t(PROMPTS[end]),
    empty: !station,
    extra: station && <StationChips station={station} />,
    onPress: () => onEdit(end),
  });

  return (
    <Page>
      <Text type="title" role="heading">
        {t('plan.title')}
      </Text>
      <Card style={styles.form}>
        <FormRow
          number={1}
          label={t('plan.from')}
          glyph={faMagnifyingGlass}
          {...endRow('originId', origin)}
        />
        <FormRow
          number={2}
          label={t('plan.to')}
          glyph={faArrowsUpDown}
          tileAction={{ label: t('plan.swap'), onPress: actions.onSwap }}
          {...endRow('destinationId', destination)}
        />
        <FormRow
          number={3}
          label={t('plan.depart')}
          glyph={faClock}
          value={whenText(wording, when, now)}
          extra={preset && <Badge label={t(`time.${preset}`)} />}
          onPress={() => onEdit('when')}
        />
      </Card>
      <Row>
        <Chip
          label={t('nearest.title')}
          leading={<Icon glyph={faLocationCrosshairs} size={14} />}
          onPress={actions.onNearest}
        />
      </Row>
      <Card title={t('plan.modes')}>
        <Row wrap>
          {MODES.map(mode => (
            <Chip
              key={mode}
              grow
              role="checkbox"
              label={mode}
              selected={modes.includes(mode)}
              leading={modes.includes(mode) && <Icon glyph={faCheck} size={12} />}
              onPress={() => actions.onToggleMode(mode)}
            />
          ))}
        </Row>
      </Card>
      {sameStation && <Notice text={t('plan.sameStation')} />}
      <Button label={t('plan.find')} disabled={sameStation} onPress={actions.onFind} />
      <Text type="caption" ink="quiet" centred>
        {t(dataset.estimated ? 'plan.offlineEstimated' : 'plan.offline', {
          version: shortVersion(dataset.version),
        })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: 0,
    paddingVertical: space.s,
    paddingHorizontal: space.s + space.xs,
    borderRadius: radius.form,
  },
});
