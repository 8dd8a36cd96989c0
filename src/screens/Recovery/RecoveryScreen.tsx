import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';
import { describeError } from '../../types/errors';

interface RecoveryScreenProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

/** Shown in place of the app. It never offers to erase anything. */
export function RecoveryScreen({
  title,
  error,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const advice = describeError(
    error,
    'If trying again doesn’t help, free up some storage and restart your device.',
  );
  return (
    <Screen narrow eyebrow="Something is in the way" title="Furrow">
      <ScreenScroll>
        <EmptyState
          glyph={LifeBuoy}
          title={title}
          message={`${advice} Nothing has been erased.`}
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
