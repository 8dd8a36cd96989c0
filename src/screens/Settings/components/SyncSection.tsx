import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { RowGroup } from '../../../components/Settings/RowGroup';
import { InfoRow } from '../../../components/Settings/Rows';
import { Text } from '../../../components/Text';
import { dayAt } from '../../../domain/days';
import { clockTime, countOf, relativeDate } from '../../../domain/wording';
import { useAppSelector, useServices, useToday } from '../../../hooks/useStore';
import { SyncNotices } from './SyncNotices';

const HEADLINES = {
  paused: { label: 'Sync paused', glyph: CloudOff },
  busy: { label: 'Syncing…', glyph: RefreshCw },
  done: { label: 'Up to date', glyph: CloudCheck },
};

export function SyncSection(): ReactElement {
  const { sync, ports } = useServices();
  const { clock } = ports;
  const today = useToday();
  const { isSyncing, problem, syncedAt, waiting } = useAppSelector(
    state => state.sync,
  );
  const activity = isSyncing || waiting > 0 ? 'busy' : 'done';

  return (
    <>
      <RowGroup title="iCloud sync">
        <InfoRow
          {...HEADLINES[problem ? 'paused' : activity]}
          detail={`${waiting > 0 ? countOf(waiting, 'change') : 'Nothing'} waiting`}
        >
          <Chip label="Sync now" onPress={() => sync.syncNow()} />
        </InfoRow>
        <InfoRow label="Last synced">
          <Text tone="muted">
            {syncedAt === null
              ? 'Not yet'
              : `${relativeDate(dayAt(syncedAt, clock), today)}, ${clockTime(syncedAt, clock.utcOffsetMin(syncedAt))}`}
          </Text>
        </InfoRow>
      </RowGroup>
      <SyncNotices />
    </>
  );
}
