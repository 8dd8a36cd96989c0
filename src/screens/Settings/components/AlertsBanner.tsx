import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useStore';

export function AlertsBanner(): ReactElement | null {
  const run = useAction();
  const isDenied = useAppSelector(state => state.alertsDenied);
  return isDenied ? (
    <Notice
      tone="warning"
      title="Phase-end alerts are off"
      message="The timer still works, but Furrow can’t tell you when a phase ends. Allow its notifications to get them back."
    >
      <Chip
        label="Turn on alerts"
        onPress={() =>
          run(
            ({ ports }) => ports.links.openSystemSettings(),
            'Couldn’t open the Settings app.',
          )
        }
      />
    </Notice>
  ) : null;
}
