import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useEffect, useState, type ReactElement } from 'react';
import { showToast } from '../../hooks/toast';
import { useLatest } from '../../hooks/useLatest';
import { useIsPremium, useServices } from '../../hooks/useStore';
import { Button } from '../Button';
import { Facts } from '../Facts';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet/Sheet';
import { useCurrentSheet } from '../Sheet/SheetStack';
import { Text } from '../Text';
import { STORE_MESSAGES } from './storeMessages';
import { useStoreRequest } from './useStoreRequest';

const BENEFITS = [
  {
    glyph: ChartColumn,
    title: 'Deeper statistics',
    detail: 'Time per project, 7- and 30-day charts, and streaks.',
  },
  {
    glyph: LayoutTemplate,
    title: 'Custom templates',
    detail: 'Turn any project into a starting point for the next.',
  },
  {
    glyph: LayoutGrid,
    title: 'More widgets',
    detail:
      'Your weekly goal, quick note and project progress on the Home Screen.',
  },
];

/** `onUnlocked` carries on with whatever the user was trying to do. */
export function PaywallSheet({
  onUnlocked,
}: {
  onUnlocked?(): void;
}): ReactElement {
  const { premium } = useServices();
  const { close } = useCurrentSheet();
  const isPremium = useIsPremium();
  const [price, setPrice] = useState<string | null>();
  const [ask, outcome] = useStoreRequest();

  useEffect(() => {
    premium.check().then(setPrice);
  }, [premium]);

  const finish = useLatest(() => {
    close();
    showToast(STORE_MESSAGES.unlocked.message);
    onUnlocked?.();
  });
  useEffect(() => {
    if (isPremium) {
      finish();
    }
  }, [finish, isPremium]);

  const notice = outcome ?? (price === null && STORE_MESSAGES.unavailable);
  return (
    <Sheet
      title="Furrow Premium"
      footer={
        <>
          {notice && !isPremium && <Notice {...notice} />}
          <Button
            label={price ? `Buy for ${price}` : 'Buy'}
            onPress={() => ask('buy')}
          />
          <Button label="Restore" kind="plain" onPress={() => ask('restore')} />
        </>
      }
    >
      <Text tone="muted">
        Pay once and keep it, on all your devices. No subscription.
      </Text>
      <Facts facts={BENEFITS} />
    </Sheet>
  );
}
