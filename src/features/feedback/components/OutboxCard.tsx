import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../../components/common';
import { Dialog } from '../../../components/modals';
import { Badge, Button, Card, Row, Text } from '../../../components/ui';
import { dotted } from '../../../i18n/wording';
import { dayOf, minuteAt } from '../../../transit/clock';
import { sendNow } from '../actions';
import { deleteItem, type FeedbackItem } from '../outbox';
import { useShownStatus } from '../sending';

export const STATUS_TONES = { queued: 'caution', sending: 'accent', sent: 'good', failed: 'error' } as const;

export function OutboxCard({ item }: { item: FeedbackItem }) {
  const { t, date } = useWording();
  const { id, type, message, createdAt } = item;
  const status = useShownStatus()(item);
  const [askingToDelete, setAskingToDelete] = useState(false);
  const unsent = status !== 'sent';

  return (
    <Card>
      <Row spread wrap>
        <Text type="caption" ink="label">
          {dotted(t(`feedback.types.${type}`), date(dayOf(minuteAt(Date.parse(createdAt)))))}
        </Text>
        <Badge tone={STATUS_TONES[status]} label={t(`feedback.status.${status}`)} />
      </Row>
      <Text selectable>{message}</Text>
      {unsent && (
        <Row wrap>
          <Button
            look="tinted"
            label={t(status === 'failed' ? 'common.retry' : 'feedback.sendNow')}
            disabled={status === 'sending'}
            style={styles.share}
            onPress={() => sendNow(id)}
          />
          <Button
            look="tinted"
            label={t('feedback.delete')}
            disabled={status === 'sending'}
            style={styles.share}
            onPress={() => setAskingToDelete(true)}
          />
        </Row>
      )}
      {unsent && askingToDelete && (
        <Dialog
          title={t('feedback.deleteTitle')}
          confirm={{ label: t('feedback.delete'), onPress: () => deleteItem(id) }}
          dismiss={{ label: t('common.cancel'), onPress: () => setAskingToDelete(false) }}
        >
          <Text ink="label">{t('feedback.deleteText')}</Text>
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 } });
