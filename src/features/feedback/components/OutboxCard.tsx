import { useWording } from '../../../components/common';
import { Badge, Button, Card, Row, Text } from '../../../components/ui';
import { dotted } from '../../../i18n/wording';
import { dayOf, minuteAt } from '../../../transit/clock';
import { sendAndTell } from '../actions';
import { requeue, type FeedbackItem } from '../outbox';

export const STATUS_TONES = { queued: 'caution', sent: 'good', failed: 'error' } as const;

export function OutboxCard({ item: { id, type, message, status, createdAt } }: { item: FeedbackItem }) {
  const { t, date } = useWording();
  return (
    <Card>
      <Row spread wrap>
        <Text type="caption" ink="label">
          {dotted(t(`feedback.types.${type}`), date(dayOf(minuteAt(Date.parse(createdAt)))))}
        </Text>
        <Badge tone={STATUS_TONES[status]} label={t(`feedback.status.${status}`)} />
      </Row>
      <Text selectable>{message}</Text>
      {status === 'failed' && (
        <Button
          look="tinted"
          label={t('common.retry')}
          onPress={() => requeue(id).then(() => sendAndTell(id))}
        />
      )}
    </Card>
  );
}
