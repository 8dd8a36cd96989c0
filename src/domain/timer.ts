import {
  BREAK_OFFER_MIN,
  EXTENSION_MIN,
  SHORTEST_SESSION_SEC,
} from '../constants/timer';
import type { Instant } from '../types/fields';
import type { Phase } from '../types/records';
import type { Settings } from '../types/settings';
import type {
  FocusTarget,
  IdleTimer,
  StartedTimer,
  TimerAction,
  TimerState,
} from '../types/timer';
import { getDayAtOffset, MINUTE_MS } from './days';
import { draftSession } from './drafts';

export interface TimerContext {
  now: Instant;
  utcOffsetMin: number;
  settings: Settings;
  /** Used if the action starts a session. */
  sessionId: string;
}

export const INITIAL_TIMER: TimerState = {
  status: 'idle',
  phase: 'focus',
  finished: null,
  offeredAt: 0,
  cycleCount: 0,
  projectId: null,
  todoId: null,
  unsaved: [],
  noteOfferedFor: null,
};

export const phaseLengthSec = (phase: Phase, settings: Settings): number =>
  settings[`${phase}Min`] * 60;

export function secondsLeft(state: StartedTimer, now: Instant): number {
  return state.status === 'paused'
    ? state.remainingSec
    : Math.max(
        0,
        Math.min(state.remainingSec, Math.ceil((state.endsAt - now) / 1000)),
      );
}

function start(
  state: IdleTimer,
  { now, utcOffsetMin, settings, sessionId }: TimerContext,
): TimerState {
  const { phase, cycleCount, projectId, todoId, unsaved } = state;
  const plannedSec = phaseLengthSec(phase, settings);
  return {
    status: 'running',
    phase,
    cycleCount,
    projectId,
    todoId,
    unsaved,
    noteOfferedFor: phase === 'focus' ? null : state.noteOfferedFor,
    sessionId,
    startedAt: now,
    utcOffsetMin,
    plannedSec,
    remainingSec: plannedSec,
    endsAt: now + plannedSec * 1000,
  };
}

const runFrom = (state: StartedTimer, now: Instant): TimerState => ({
  ...state,
  status: 'running',
  endsAt: now + state.remainingSec * 1000,
});

/** Ends whatever runs, keeps its session if that counts, and offers `next`. */
function offer(state: TimerState, next: Phase, at: Instant): IdleTimer {
  const { phase, cycleCount, projectId, todoId, unsaved, noteOfferedFor } =
    state;
  const idle: IdleTimer = {
    status: 'idle',
    phase: next,
    finished: null,
    offeredAt: at,
    cycleCount,
    projectId,
    todoId,
    unsaved,
    noteOfferedFor,
  };
  if (state.status === 'idle') {
    return idle;
  }

  const { sessionId, startedAt, utcOffsetMin, plannedSec } = state;
  const actualSec = plannedSec - secondsLeft(state, at);
  if (actualSec < SHORTEST_SESSION_SEC) {
    return idle;
  }
  const session = draftSession({
    id: sessionId,
    projectId,
    todoId,
    phase,
    plannedSec,
    actualSec,
    startedAt,
    // A clock that was set back must not end a session before it began.
    endedAt: Math.max(at, startedAt + actualSec * 1000),
    day: getDayAtOffset(startedAt, utcOffsetMin),
    utcOffsetMin,
    completed: actualSec === plannedSec,
  });
  return {
    ...idle,
    unsaved: [...unsaved, session],
    noteOfferedFor: phase === 'focus' && projectId ? sessionId : noteOfferedFor,
  };
}

function settle(
  state: TimerState,
  { now, settings }: TimerContext,
): TimerState {
  if (state.status !== 'running') {
    return state;
  }
  if (now < state.endsAt) {
    const clockWasSetBack = state.endsAt - now > state.remainingSec * 1000;
    return clockWasSetBack ? runFrom(state, now) : state;
  }
  if (state.phase !== 'focus') {
    return { ...offer(state, 'focus', state.endsAt), finished: state.phase };
  }
  const cycleCount = state.cycleCount + 1;
  const next =
    cycleCount % settings.sessionsBeforeLong === 0 ? 'longBreak' : 'shortBreak';
  return { ...offer(state, next, state.endsAt), finished: 'focus', cycleCount };
}

/** Nobody wants yesterday's break. */
const withoutStaleOffer = (state: TimerState, now: Instant): TimerState =>
  state.status === 'idle' &&
  state.phase !== 'focus' &&
  now - state.offeredAt > BREAK_OFFER_MIN * MINUTE_MS
    ? offer(state, 'focus', now)
    : state;

function extend(state: StartedTimer): TimerState {
  const extraSec = EXTENSION_MIN * 60;
  const longer = {
    plannedSec: state.plannedSec + extraSec,
    remainingSec: state.remainingSec + extraSec,
  };
  return state.status === 'running'
    ? { ...state, ...longer, endsAt: state.endsAt + extraSec * 1000 }
    : { ...state, ...longer };
}

/** A session carries on if the new target only narrows its own. Otherwise its minutes stay where they were spent. */
function focusOn(
  state: TimerState,
  target: FocusTarget,
  context: TimerContext,
): TimerState {
  const todoId = target.todoId ?? state.todoId;
  const carriesOn =
    state.status !== 'idle' &&
    state.phase === 'focus' &&
    (state.projectId ?? target.projectId) === target.projectId &&
    (state.todoId ?? todoId) === todoId;
  if (!carriesOn) {
    return start({ ...offer(state, 'focus', context.now), ...target }, context);
  }
  const narrowed = { ...state, ...target, todoId };
  return state.status === 'paused' ? runFrom(narrowed, context.now) : narrowed;
}

/** Returns the same object when nothing changes. */
export function transition(
  previous: TimerState,
  action: TimerAction,
  context: TimerContext,
): TimerState {
  const { now } = context;
  const state = withoutStaleOffer(settle(previous, context), now);
  // Stop or Skip that arrives just after the end was meant for the phase that ended.
  const justEnded = state.status !== previous.status;

  switch (action.type) {
    case 'settle':
      return state;
    case 'start':
      return state.status === 'idle' ? start(state, context) : state;
    case 'pause':
      return state.status === 'running'
        ? {
            ...state,
            status: 'paused',
            endsAt: null,
            remainingSec: secondsLeft(state, now),
          }
        : state;
    case 'resume':
      return state.status === 'paused' ? runFrom(state, now) : state;
    case 'extend':
      return state.status === 'idle' ? state : extend(state);
    case 'stop':
      return justEnded ? state : offer(state, 'focus', now);
    case 'skip':
      return justEnded
        ? state
        : offer(state, state.phase === 'focus' ? 'shortBreak' : 'focus', now);
    case 'choose':
      return {
        ...state,
        ...action.target,
        noteOfferedFor:
          action.target.projectId === state.projectId
            ? state.noteOfferedFor
            : null,
      };
    case 'focusOn':
      return focusOn(state, action.target, context);
    case 'closeNoteOffer':
      return { ...state, noteOfferedFor: null };
  }
}
