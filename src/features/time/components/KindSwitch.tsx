import { View } from 'react-native';
import { useWording } from '../../../components/common';
import { RadioTile, Text } from '../../../components/ui';
import { radius, size, space, themedStyles } from '../../../theme';
import { TIME_KINDS, type TimeKind } from '../../../transit/model';

export function KindSwitch({ kind, onChange }: { kind: TimeKind; onChange(kind: TimeKind): void }) {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('time.kind')} style={styles.track}>
      {TIME_KINDS.map(option => (
        <RadioTile key={option} chosen={option === kind} style={styles.half} onPress={() => onChange(option)}>
          <Text type="label" ink={option === kind ? 'accent' : 'label'} centred>
            {t(`time.${option}`)}
          </Text>
        </RadioTile>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  track: {
    flexGrow: 2,
    // Without a basis, a phone gives a row whose children grow the whole line.
    flexBasis: '60%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: size.target / 2,
    backgroundColor: colours.page,
  },
  half: {
    flexGrow: 1,
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
    borderColor: colours.page,
    backgroundColor: colours.page,
  },
}));
