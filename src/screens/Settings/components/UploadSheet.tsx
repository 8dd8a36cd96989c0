import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useCurrentSheet } from '../../../components/Sheet/SheetStack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../hooks/toast';
import { useServices } from '../../../hooks/useStore';

/** Asks before this device's data goes to an iCloud that it has not synced with. */
export function UploadSheet(): ReactElement {
  const { sync } = useServices();
  const { close } = useCurrentSheet();
  const upload = (): void => {
    close();
    sync
      .agreeToUpload()
      .catch(() =>
        showErrorToast('Couldn’t reach iCloud, so nothing was uploaded.'),
      );
  };

  return (
    <Sheet
      title="Upload to this iCloud?"
      footer={
        <>
          <Button label="Upload" onPress={upload} />
          <Button label="Not now" kind="outline" onPress={close} />
        </>
      }
    >
      <Text tone="muted">
        The projects, notes and focus history on this device will join whatever
        Furrow has in the iCloud account that is signed in now. Every device on
        that account will show them.
      </Text>
    </Sheet>
  );
}
