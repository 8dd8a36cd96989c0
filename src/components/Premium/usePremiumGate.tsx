import { useServices } from '../../hooks/useStore';
import type { TemplateItem } from '../../types/views';
import { useOpenSheet } from '../Sheet/SheetStack';
import { PaywallSheet } from './PaywallSheet';

/** The one gate: runs the action now for a Premium user, or after a purchase for anyone else. */
export function usePremiumGate(): (action?: () => void) => void {
  const { premium } = useServices();
  const openSheet = useOpenSheet();
  return action =>
    premium.state.get().premium
      ? action?.()
      : openSheet(<PaywallSheet onUnlocked={action} />);
}

/** Applying a custom template is Premium; a built-in one, or none, is free. */
export function useTemplateGate(): (
  template: TemplateItem | undefined,
  apply: () => void,
) => void {
  const withPremium = usePremiumGate();
  return (template, apply) =>
    template && !template.builtIn ? withPremium(apply) : apply();
}
