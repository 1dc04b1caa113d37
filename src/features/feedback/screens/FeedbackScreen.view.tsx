import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Page, useWording } from '../../../components/common';
import { Button, Card, Choices, Field, Notice, Text } from '../../../components/ui';
import type { StorageTrouble } from '../../../store/storedStore';
import { space } from '../../../theme';
import { OutboxCard } from '../components/OutboxCard';
import { CONTACT_LIMIT, FEEDBACK_TYPES, MESSAGE_LIMIT, MESSAGE_MIN, type Draft } from '../draft';
import type { FeedbackItem } from '../outbox';

export type Stage = 'writing' | 'tooShort' | 'saving' | StorageTrouble | 'leaving' | 'done';

interface Props {
  draft: Draft;
  stage: Stage;
  items: FeedbackItem[];
  hasAddress: boolean;
  onEdit(change: Partial<Draft>): void;
  onSend(): void;
}

export function FeedbackView({ draft, stage, items, hasAddress, onEdit, onSend }: Props) {
  const { t } = useWording();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page>
        {!hasAddress && <Notice text={t('feedback.noAddress')} />}
        <Card title={t('feedback.type')}>
          <Choices
            label={t('feedback.type')}
            options={FEEDBACK_TYPES.map(value => ({ value, label: t(`feedback.types.${value}`) }))}
            value={draft.type}
            onChange={type => onEdit({ type })}
          />
        </Card>
        <Card style={styles.fields}>
          <Field
            multiline
            label={t('feedback.message')}
            placeholder={t('feedback.messageHint')}
            maxLength={MESSAGE_LIMIT}
            value={draft.message}
            error={stage === 'tooShort' ? t('feedback.tooShort', { least: MESSAGE_MIN }) : undefined}
            onChangeText={message => onEdit({ message })}
          />
          <Field
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            label={t('feedback.contact')}
            placeholder={t('feedback.contactHint')}
            maxLength={CONTACT_LIMIT}
            value={draft.contact}
            onChangeText={contact => onEdit({ contact })}
          />
        </Card>
        {(stage === 'notSaved' || stage === 'fromNewerApp') && (
          <Notice tone="error" text={t(`common.${stage}`)} />
        )}
        <Button
          label={t('feedback.send')}
          disabled={stage === 'saving' || stage === 'done'}
          onPress={onSend}
        />
        <Text type="caption" ink="quiet" centred>
          {t('feedback.attached')}
        </Text>
        {items.length > 0 && (
          <Text type="value" role="heading">
            {t('feedback.yours')}
          </Text>
        )}
        {items.map(item => (
          <OutboxCard key={item.id} item={item} />
        ))}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, fields: { gap: space.m } });
