import { createContext, useCallback, useContext } from 'react';
import type { Services } from '../services/createServices';
import { describeError } from '../types/errors';
import { showErrorToast } from './toast';
import { useServices } from './useStore';

/** Where a failure is shown: in a toast, or inside the open sheet. */
export const FailureContext =
  createContext<(message: string) => void>(showErrorToast);

export type RunAction = (
  action: (services: Services) => Promise<unknown>,
  whenFailed?: string,
) => Promise<boolean>;

/** Runs a service call, shows its failure if there is one, and tells whether it worked. */
export function useAction(): RunAction {
  const services = useServices();
  const showFailure = useContext(FailureContext);
  return useCallback(
    async (action, whenFailed) => {
      try {
        await action(services);
        return true;
      } catch (error) {
        showFailure(describeError(error, whenFailed));
        return false;
      }
    },
    [services, showFailure],
  );
}
