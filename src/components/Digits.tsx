import { countdownText } from '../domain/wording';
import { useCountdown } from '../hooks/useCountdown';

/** The countdown as bare text for a Text to hold. It is all that a tick redraws. */
export const Digits = ({ isShown }: { isShown: boolean }): string =>
  useCountdown(isShown, countdownText);
