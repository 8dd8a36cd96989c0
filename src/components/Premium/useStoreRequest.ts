import { useState } from 'react';
import { useServices } from '../../hooks/useStore';
import type { NoticeProps } from '../Notice';
import { STORE_MESSAGES } from './storeMessages';

/** Asks the store to buy or restore, one request at a time, with words for how it went. */
export function useStoreRequest(): [
  ask: (request: 'buy' | 'restore') => Promise<void>,
  notice: NoticeProps | undefined,
] {
  const { premium } = useServices();
  const [outcome, setOutcome] = useState<keyof typeof STORE_MESSAGES>();

  const ask = async (request: 'buy' | 'restore'): Promise<void> => {
    if (outcome !== 'asking') {
      setOutcome('asking');
      setOutcome(await premium[request]());
    }
  };
  return [ask, outcome && STORE_MESSAGES[outcome]];
}
