import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { Notice, type NoticeProps } from '../../../components/Notice';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { countOf } from '../../../domain/wording';
import { useAppSelector } from '../../../hooks/useStore';
import type { SyncProblem } from '../../../services/sync/SyncService';
import { UploadSheet } from './UploadSheet';

const NOTICES: Record<SyncProblem, NoticeProps> = {
  offline: {
    title: 'You’re offline, or iCloud is busy',
    message:
      'Your changes are saved on this device, and will sync once iCloud can be reached.',
  },
  signedOut: {
    tone: 'warning',
    title: 'You’re signed out of iCloud',
    message:
      'Your changes are saved on this device. To sync them, sign in from the Settings app and turn on iCloud for Furrow.',
  },
  full: {
    tone: 'warning',
    title: 'Your iCloud storage is full',
    message:
      'Your changes are saved on this device. To sync them, make room under iCloud in the Settings app.',
  },
  storeChanged: {
    tone: 'warning',
    title: 'Your iCloud has changed',
    message:
      'Another account is signed in, or Furrow’s data was removed from iCloud. Everything is still on this device, and nothing is uploaded until you agree.',
  },
  refused: {
    tone: 'warning',
    title: 'iCloud ran into a problem',
    message:
      'Your changes are saved on this device, and Furrow keeps trying. If this lasts, look for an update to Furrow.',
  },
  storage: {
    tone: 'error',
    title: 'This device couldn’t finish syncing',
    message:
      'Check that it has free space. Nothing is lost, and Furrow keeps trying.',
  },
};

export function SyncNotices(): ReactElement {
  const openSheet = useOpenSheet();
  const { problem, unreadable } = useAppSelector(state => state.sync);

  return (
    <>
      {problem && (
        <Notice {...NOTICES[problem]}>
          {problem === 'storeChanged' && (
            <Chip
              label="Sync with this iCloud"
              onPress={() => openSheet(<UploadSheet />)}
            />
          )}
        </Notice>
      )}
      {unreadable > 0 && (
        <Notice
          title={`${countOf(unreadable, 'item')} in iCloud can’t be shown`}
          message="Another of your devices may have a newer version of Furrow. Update this one to catch up. Everything else keeps syncing."
        />
      )}
    </>
  );
}
