import * as z from 'zod';
import { fields } from './fields';
import { phaseSchema, sessionSchema } from './records';

const { id, instant } = fields;

const targetSchema = z.object({
  projectId: id.nullable(),
  todoId: id.nullable(),
});

/** What the focus minutes count toward. */
export type FocusTarget = z.infer<typeof targetSchema>;

const commonSchema = targetSchema.extend({
  phase: phaseSchema,
  cycleCount: z.int().nonnegative(),
  /** Ended sessions wait here until the database has them, so that a kill loses none. */
  unsaved: z.array(sessionSchema.omit({ updatedAt: true, writerId: true })),
  /** The focus session that a "where you left off" line is offered for. */
  noteOfferedFor: id.nullable(),
});

const startedSchema = commonSchema.extend({
  sessionId: id,
  startedAt: instant,
  utcOffsetMin: z.int(),
  plannedSec: z.int().positive(),
  /** While running, what was left at the last start, resume or extension. */
  remainingSec: z.int().nonnegative(),
});

export const timerStateSchema = z.discriminatedUnion('status', [
  commonSchema.extend({
    status: z.literal('idle'),
    /** The phase that ran to its end just before this one was offered. */
    finished: phaseSchema.nullable(),
    offeredAt: instant,
  }),
  startedSchema.extend({ status: z.literal('running'), endsAt: instant }),
  startedSchema.extend({ status: z.literal('paused'), endsAt: z.null() }),
]);

export type TimerState = z.infer<typeof timerStateSchema>;
export type IdleTimer = Extract<TimerState, { status: 'idle' }>;
export type StartedTimer = Exclude<TimerState, IdleTimer>;

export type TimerAction =
  | { type: 'start' | 'pause' | 'resume' | 'skip' | 'stop' | 'extend' }
  /** Only catches up with the clock. */
  | { type: 'settle' }
  | { type: 'closeNoteOffer' }
  | { type: 'choose' | 'focusOn'; target: FocusTarget };
