import { faCommentDots } from '@fortawesome/free-solid-svg-icons/faCommentDots';
import { useWording } from '../../../components/common';
import { Badge, LinkCard, Row } from '../../../components/ui';
import { useOutbox } from '../outbox';
import { useShownStatus } from '../sending';
import { STATUS_TONES } from './OutboxCard';

export function FeedbackLink({ onPress }: { onPress(): void }) {
  const { t } = useWording();
  const { items } = useOutbox();
  const statusOf = useShownStatus();
  const unsent = (['sending', 'queued', 'failed'] as const)
    .map(status => ({ status, count: items.filter(item => statusOf(item) === status).length }))
    .filter(({ count }) => count > 0);

  return (
    <LinkCard glyph={faCommentDots} title={t('feedback.title')} onPress={onPress}>
      {unsent.length > 0 && (
        <Row wrap gap="xs">
          {unsent.map(({ status, count }) => (
            <Badge
              key={status}
              tone={STATUS_TONES[status]}
              label={`${t(`feedback.status.${status}`)}: ${count}`}
            />
          ))}
        </Row>
      )}
    </LinkCard>
  );
}
