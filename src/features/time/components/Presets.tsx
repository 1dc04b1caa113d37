import { useWording } from '../../../components/common';
import { RadioTile, Row, Text } from '../../../components/ui';
import { space, themedStyles } from '../../../theme';
import { toServiceTime, type When } from '../../../transit/clock';
import { presetAt, PRESETS } from '../when';

export function Presets({ when, onPick }: { when: When; onPick(minutes: number): void }) {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={t('time.presets')}>
      {PRESETS.map(({ name, minutes }) => {
        const chosen = presetAt(when) === name;
        const ink = chosen ? 'accent' : 'label';
        return (
          <RadioTile key={name} chosen={chosen} style={styles.preset} onPress={() => onPick(minutes)}>
            <Text type="caption" ink={ink}>
              {t(`time.${name}`)}
            </Text>
            <Text type="value" ink={ink} tabular>
              {toServiceTime(minutes)}
            </Text>
          </RadioTile>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  preset: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    padding: space.xs,
    borderColor: colours.page,
    backgroundColor: colours.page,
  },
}));
