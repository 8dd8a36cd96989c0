import type { ReactElement } from 'react';
import { deviceName } from '../device';
import { Choice, Group } from '../panel/controls';
import { eraseIcloud, icloud, icloudAccount } from './standIn';

const otherDevice = deviceName === 'b' ? 'a' : 'b';

export function SyncControls(): ReactElement {
  return (
    <>
      <Group title="iCloud">
        <Choice
          of={icloud}
          labels={{
            available: 'Available',
            offline: 'Offline',
            signedOut: 'Signed out',
            full: 'Full',
            slow: 'Slow',
          }}
        />
      </Group>
      <Group title="iCloud account">
        <Choice
          of={icloudAccount}
          labels={{ first: 'Own account', second: 'Another account' }}
        />
        <button onClick={eraseIcloud}>Wipe iCloud</button>
        <button
          onClick={() =>
            window.open(`?device=${otherDevice}`, '_blank', 'noopener')
          }
        >
          Second device
        </button>
      </Group>
    </>
  );
}
