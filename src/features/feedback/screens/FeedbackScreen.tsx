import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { StackScreen, useWording } from '../../../components/common';
import { Dialog } from '../../../components/modals';
import { Text } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { services } from '../../../services';
import { troubleOf } from '../../../store/storedStore';
import { sendAndTell } from '../actions';
import { clearDraft, draftSchema, editDraft, useDraft, type Draft } from '../draft';
import { enqueue, useOutbox } from '../outbox';
import { FeedbackView, type Stage } from './FeedbackScreen.view';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const { t } = useWording();
  const { items } = useOutbox();
  const draft = useDraft();
  const [stage, setStage] = useState<Stage>('writing');

  const typed = (draft.message + draft.contact).trim() !== '';
  usePreventRemove(typed && stage !== 'done', () => setStage('leaving'));
  useEffect(() => {
    if (stage !== 'done') return;
    clearDraft();
    navigation.goBack();
  }, [stage, navigation]);

  function edit(change: Partial<Draft>) {
    editDraft(change);
    if (stage === 'tooShort' && v.is(draftSchema, useDraft.getState())) setStage('writing');
  }

  function send() {
    Keyboard.dismiss();
    if (!v.is(draftSchema, draft)) return setStage('tooShort');
    setStage('saving');
    enqueue(draft).then(
      id => {
        setStage('done');
        sendAndTell(id);
      },
      error => setStage(troubleOf(error)),
    );
  }

  return (
    <StackScreen title={t('feedback.title')} onClose={() => navigation.goBack()}>
      <FeedbackView
        draft={draft}
        stage={stage}
        items={items}
        hasAddress={services().feedbackEndpoint !== undefined}
        onEdit={edit}
        onSend={send}
      />
      {stage === 'leaving' && (
        <Dialog
          title={t('feedback.discardTitle')}
          confirm={{ label: t('feedback.discard'), onPress: () => setStage('done') }}
          dismiss={{ label: t('feedback.keepWriting'), onPress: () => setStage('writing') }}
        >
          <Text ink="label">{t('feedback.discardText')}</Text>
        </Dialog>
      )}
    </StackScreen>
  );
}
