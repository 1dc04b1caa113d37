import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { Badge, Card, Icon, NumberDot, Row, Stack, Text } from '../../../components/ui';
import type { FootText } from '../../../i18n/journey';
import { themedStyles } from '../../../theme';

export function FootCard({ foot }: { foot: FootText }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <Row style={styles.title}>
          <Icon glyph={faPersonWalking} />
          <Text type="value" role="heading">
            {foot.title}
          </Text>
        </Row>
        <Badge {...foot.badge} />
      </Row>
      <Stack gap="s" role="list">
        {foot.steps.map((step, i) => (
          <Row key={i} accessible role="listitem" style={styles.step}>
            <NumberDot number={i + 1} />
            <Text>{step}</Text>
          </Row>
        ))}
      </Stack>
      {foot.ifMissed !== undefined && (
        <Text type="label" ink="caution">
          {foot.ifMissed}
        </Text>
      )}
      <Text type="caption" ink="quiet">
        {foot.note}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(colours => ({
  card: { borderColor: colours.tintBorder, backgroundColor: colours.tint },
  title: { flexShrink: 1 },
  step: { alignItems: 'flex-start' },
}));
