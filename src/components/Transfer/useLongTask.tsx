import { throttle } from 'es-toolkit/function';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import type { Services } from '../../services/createServices';
import type { Progress } from '../../services/transfer/batches';
import { Button } from '../Button';
import { layout } from '../layout';
import { LiveText } from '../LiveText';
import { ProgressBar } from '../ProgressBar';
import { useCurrentSheet } from '../Sheet/SheetStack';
import { Text } from '../Text';

/** Each update re-renders the sheet, and the task's next statement waits for that. */
const PROGRESS_INTERVAL_MS = 200;

class Cancelled extends Error {}

interface Shown {
  label: string;
  percent: number;
}

function TaskProgress({
  label,
  percent,
  onCancel,
}: Shown & { onCancel(): void }): ReactElement {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <LiveText variant="row" style={layout.fill}>
          {`${label}…`}
        </LiveText>
        <Text aria-hidden variant="label" tone="muted" style={layout.tabular}>
          {percent}%
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressBar percent={percent} height={8} />
      </View>
      <Button label="Cancel" kind="outline" onPress={onCancel} />
    </View>
  );
}

interface LongTask {
  /** Runs one job at a time. Its progress shows from the first time that it reports any. */
  start(
    wording: { label: string; whenFailed: string },
    job: (services: Services, progress: Progress) => Promise<void>,
  ): Promise<void>;
  /** The bar and its Cancel button, for the sheet's footer. */
  progress: ReactElement | null;
}

/** Work inside a sheet. Dismissing the sheet meanwhile cancels the work first. */
export function useLongTask(): LongTask {
  const run = useAction();
  const { guard, clearFailure } = useCurrentSheet();
  const [shown, setShown] = useState<Shown | null>(null);
  const running = useRef<AbortController | null>(null);
  const cancel = (): void => running.current?.abort();
  useEffect(() => cancel, []);

  return {
    progress: shown && <TaskProgress {...shown} onCancel={cancel} />,
    async start({ label, whenFailed }, job) {
      if (running.current) {
        return;
      }
      const { signal } = (running.current = new AbortController());
      const showProgress = throttle(setShown, PROGRESS_INTERVAL_MS);
      const report: Progress = share => {
        if (signal.aborted) {
          throw new Cancelled();
        }
        guard.current = cancel;
        showProgress({ label, percent: Math.floor(share * 100) });
      };
      clearFailure();
      await run(
        services =>
          job(services, report).catch((error: unknown) => {
            if (!(error instanceof Cancelled)) {
              throw error;
            }
          }),
        whenFailed,
      );
      running.current = null;
      guard.current = null;
      showProgress.cancel();
      setShown(null);
    },
  };
}
