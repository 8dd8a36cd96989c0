import * as z from 'zod';
import { fields } from './fields';

const LONGEST_MIN = 24 * 60;
const minutesMessage = `Enter whole minutes from 1 to ${LONGEST_MIN}.`;

/** A session as the user adds or corrects it. */
export const sessionEntrySchema = z.object({
  projectId: fields.id.nullable(),
  day: fields.day,
  time: z.iso.time({ precision: -1, error: 'Choose a time.' }),
  minutes: z.coerce
    .number<string | number>(minutesMessage)
    .int(minutesMessage)
    .min(1, minutesMessage)
    .max(LONGEST_MIN, minutesMessage),
  note: fields.sessionNote,
});
export type SessionEntry = z.infer<typeof sessionEntrySchema>;
