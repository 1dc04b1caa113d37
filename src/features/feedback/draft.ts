import * as v from 'valibot';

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
