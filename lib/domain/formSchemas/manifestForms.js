import * as v from 'valibot';

import { checkMaxLength, checkMinLength, multilineText, singleLineText } from './textFields';

export const MAX_NOTE_LENGTH = 500;

export const CLOSE_FORM_SCHEMA = v.object({
  confirmation: v.pipe(singleLineText, v.toUpperCase(), v.value('CLOSE', 'Type the word CLOSE to confirm.')),
});

export const NOTE_FORM_SCHEMA = v.object({
  guest_id: v.nullable(v.string()),
  guest_search: v.string(),
  new_status: v.nullable(v.string()),
  text: v.pipe(
    multilineText,
    checkMinLength(10, 'Say what happened in at least 10 characters.'),
    checkMaxLength(MAX_NOTE_LENGTH),
  ),
});
