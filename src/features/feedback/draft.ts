import * as v from 'valibot';
import { keepIfRoom } from '../../store/keepIfRoom';
import { storedStore } from '../../store/storedStore';

export const FEEDBACK_TYPES = ['bug', 'suggestion', 'general'] as const;
export const MESSAGE_MIN = 10;
export const MESSAGE_LIMIT = 2000;
export const CONTACT_LIMIT = 120;

/** What the rider fills in. The form and the stored item share these rules. */
export const draftSchema = v.object({
  type: v.picklist(FEEDBACK_TYPES),
  message: v.pipe(v.string(), v.trim(), v.minLength(MESSAGE_MIN), v.maxLength(MESSAGE_LIMIT)),
  contact: v.optional(v.pipe(v.string(), v.trim(), v.maxLength(CONTACT_LIMIT))),
});
export type Draft = Required<v.InferInput<typeof draftSchema>>;

const BLANK: Draft = { type: 'general', message: '', contact: '' };

/** What is in the form, as typed. It outlives a restart. */
export const useDraft = storedStore<Draft>({
  key: 'feedbackDraft',
  version: 1,
  schema: v.object({ type: draftSchema.entries.type, message: v.string(), contact: v.string() }),
  initial: BLANK,
});

export const editDraft = (change: Partial<Draft>) => keepIfRoom(useDraft, change);
export const clearDraft = () => editDraft(BLANK);
