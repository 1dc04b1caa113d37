import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { View } from 'react-native';
import { StationChips, useWording } from '../../../components/common';
import { Badge, Card, IconButton, IconTile } from '../../../components/ui';
import type { End } from '../../../store/usePlanForm';
import { radius, size, space, themedStyles } from '../../../theme';
import type { Minute, When } from '../../../transit/clock';
import type { Station, TimeKind } from '../../../transit/model';
import { presetAt, whenText } from '../../time';
import { FormRow } from './FormRow';

export const PROMPTS = { originId: 'plan.chooseOrigin', destinationId: 'plan.chooseDestination' } as const;

interface Props {
  origin?: Station;
  destination?: Station;
  when: When;
  kind: TimeKind;
  now: Minute;
  onEdit(field: End | 'when'): void;
  onSwap(): void;
}

export function Form({ origin, destination, when, kind, now, onEdit, onSwap }: Props) {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const preset = presetAt(when);
  const endRow = (end: End, station?: Station) => ({
    value: station ? wording.station(station.id) : t(PROMPTS[end]),
    empty: !station,
    extra: station && <StationChips station={station} />,
    onPress: () => onEdit(end),
  });

  return (
    <Card style={styles.form}>
      <View style={styles.ends}>
        <FormRow number={1} label={t('plan.from')} {...endRow('originId', origin)} />
        <FormRow number={2} label={t('plan.to')} {...endRow('destinationId', destination)} />
        <IconButton
          label={t('plan.swap')}
          glyph={faRightLeft}
          ink="accent"
          style={styles.swap}
          onPress={onSwap}
        />
      </View>
      <FormRow
        number={3}
        label={t(`plan.${kind}`)}
        value={whenText(wording, when, now)}
        extra={preset && <Badge label={t(`time.${preset}`)} />}
        tile={<IconTile glyph={faClock} />}
        onPress={() => onEdit('when')}
      />
    </Card>
  );
}

const useStyles = themedStyles(colours => ({
  form: {
    gap: 0,
    paddingVertical: space.xs,
    paddingHorizontal: space.s + space.xs,
    borderRadius: radius.form,
  },
  ends: { justifyContent: 'center' },
  swap: {
    position: 'absolute',
    right: -3,
    transform: [{ rotate: '90deg' }],
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
