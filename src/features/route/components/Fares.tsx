import { View } from 'react-native';
import { useWording } from '../../../components/common';
import { Row, Text } from '../../../components/ui';
import { fareText } from '../../../i18n/journey';
import { space, themedStyles } from '../../../theme';
import type { Charge } from '../../../transit/fares';

export function Fares({ charges }: { charges: Charge[] }) {
  const wording = useWording();
  const styles = useStyles();
  return (
    <View style={styles.fares}>
      {charges.map((charge, i) => {
        const { operator, amount, basis, payment } = fareText(wording, charge);
        return (
          <View key={i} accessible>
            <Row spread wrap>
              <Text type="label">{operator}</Text>
              <Text type="label" tabular>
                {amount}
              </Text>
            </Row>
            <Text type="caption" ink="quiet">
              {basis}
            </Text>
            <Text type="caption" ink="label">
              {payment}
            </Text>
          </View>
        );
      })}
      {charges.length > 1 && (
        <Text type="caption" ink="quiet">
          {wording.t('journey.separately')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  fares: {
    gap: space.s,
    marginTop: space.s,
    paddingTop: space.s,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
}));
