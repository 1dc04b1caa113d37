import { useTranslation } from 'react-i18next';
import { Row, Text, Touch } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';
import { toServiceTime } from '../../../transit/clock';
import { presetAt, PRESETS, type When } from '../when';

export function Presets({ when, onPick }: { when: When; onPick(minutes: number): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={t('time.presets')}>
      {PRESETS.map(({ name, minutes }) => {
        const chosen = presetAt(when) === name;
        const ink = chosen ? 'accent' : 'label';
        return (
          <Touch
            key={name}
            role="radio"
            aria-checked={chosen}
            style={[styles.preset, chosen && styles.chosen]}
            onPress={() => onPick(minutes)}
          >
            <Text type="caption" ink={ink}>
              {t(`time.${name}`)}
            </Text>
            <Text type="value" ink={ink} tabular>
              {toServiceTime(minutes)}
            </Text>
          </Touch>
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
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.page,
    backgroundColor: colours.page,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.tint },
}));
