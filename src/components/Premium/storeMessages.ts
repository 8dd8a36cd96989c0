import type { StoreOutcome } from '../../services/PremiumService';
import type { NoticeProps } from '../Notice';

export const STORE_MESSAGES: Record<StoreOutcome | 'asking', NoticeProps> = {
  asking: { message: 'Waiting for the App Store…' },
  unlocked: { tone: 'success', message: 'Premium is unlocked. Thank you!' },
  cancelled: { message: 'Cancelled. You haven’t been charged.' },
  pending: {
    message:
      'Your purchase is waiting for approval. Premium unlocks as soon as it is approved.',
  },
  unavailable: {
    tone: 'warning',
    message:
      'The App Store can’t be reached. Check your connection and try again.',
  },
  notOwned: {
    message: 'Nothing to restore: this Apple Account hasn’t bought Premium.',
  },
};
