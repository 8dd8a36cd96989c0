import { useState, type ReactNode } from 'react';
import { LeftOffCard } from '../../../components/Project/LeftOffCard';
import { useTimerControls } from '../../../hooks/useTimer';
import type { ProjectDetail } from '../../../types/views';
import { NextStepOffer } from './NextStepOffer';

interface LeftOffSectionProps {
  offeredSessionId: string | null;
  leftOff: ProjectDetail['leftOff'] | undefined;
}

/** The field for a session's left-off line or, when none is offered, the project's latest line. */
export function LeftOffSection({
  offeredSessionId,
  leftOff,
}: LeftOffSectionProps): ReactNode {
  const send = useTimerControls();
  // Invalid text can't be saved on unmount, so its field stays until the user closes it.
  const [pinnedSessionId, setPinnedSessionId] = useState<string | null>(null);
  const sessionId = pinnedSessionId ?? offeredSessionId;
  if (sessionId === null) {
    return leftOff && <LeftOffCard {...leftOff} />;
  }

  const isOffered = sessionId === offeredSessionId;
  return (
    <NextStepOffer
      key={sessionId}
      sessionId={sessionId}
      onValidityChange={isValid =>
        setPinnedSessionId(isValid && isOffered ? null : sessionId)
      }
      onClose={() => {
        setPinnedSessionId(null);
        if (isOffered) {
          send({ type: 'closeNoteOffer' });
        }
      }}
    />
  );
}
