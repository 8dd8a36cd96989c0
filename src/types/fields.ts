import * as z from 'zod';
import { LIMITS, formatLimit } from './limits';

/** A calendar day as YYYY-MM-DD. It is the same day in every time zone. */
export type Day = string;

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** SQLite drivers stop reading at a NUL, and half a surrogate pair has no UTF-8. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

const upTo = (limit: number, text: z.ZodString): z.ZodString =>
  text
    .overwrite(value => value.replace(UNSTORABLE, '\ufffd'))
    .max(limit, {
      error: () => `Use ${formatLimit(limit)} characters or fewer.`,
    });

const optional = (limit: number): z.ZodString => upTo(limit, z.string().trim());

const required = (limit: number, whenEmpty: string): z.ZodString =>
  optional(limit).min(1, whenEmpty);

/** React Native's URL accepts anything, so links are checked with a pattern. */
export const WEB_LINK = /^https?:\/\/[^\s/?#]+\S*$/i;

/** Each input's rules, shared by its form, the database and sync. */
export const fields = {
  id: z.string().min(1),
  // Within the years that a day can be written in.
  instant: z.int().min(Date.UTC(100, 0)).max(Date.UTC(9999, 0)),
  day: z.iso.date('Choose a date.'),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  projectName: required(LIMITS.projectName, 'Enter a name.'),
  templateName: required(LIMITS.templateName, 'Enter a name.'),
  todoTitle: required(LIMITS.todoTitle, 'Enter a title.'),
  noteTitle: optional(LIMITS.noteTitle),
  noteBody: upTo(LIMITS.noteBody, z.string()),
  resourceTitle: required(LIMITS.resourceTitle, 'Enter a title.'),
  resourceValue: required(LIMITS.resourceValue, 'Enter a link or some text.'),
  sessionNote: optional(LIMITS.sessionNote),
};
