import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ChipGroup } from '../../components/Chip';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';
import { RowGroup } from '../../components/Settings/RowGroup';
import { ActionRow, InfoRow } from '../../components/Settings/Rows';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useStore';
import { AlertsBanner } from './components/AlertsBanner';
import { DataSection } from './components/DataSection';
import { NumberRow } from './components/NumberRow';
import { PremiumSection } from './components/PremiumSection';
import { SyncSection } from './components/SyncSection';

const WEEK_STARTS = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
] as const;
const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const run = useAction();

  return (
    <Screen narrow eyebrow="Furrow" title="Settings">
      <ScreenScroll>
        <AlertsBanner />
        <PremiumSection />
        <RowGroup title="Timer">
          <NumberRow name="focusMin" label="Focus" unit="minutes" step={5} />
          <NumberRow
            name="shortBreakMin"
            label="Short break"
            unit="minutes"
            step={1}
          />
          <NumberRow
            name="longBreakMin"
            label="Long break"
            unit="minutes"
            step={5}
          />
          <NumberRow
            name="sessionsBeforeLong"
            label="Sessions before a long break"
            step={1}
          />
        </RowGroup>
        <RowGroup title="Your week">
          <NumberRow
            name="weeklyGoalMin"
            label="Weekly goal"
            unit="minutes"
            step={30}
          />
          <InfoRow label="Starts on">
            <ChipGroup
              label="Week starts on"
              options={WEEK_STARTS}
              value={useSetting('weekStart')}
              onChange={day =>
                run(({ settings }) => settings.set('weekStart', day))
              }
            />
          </InfoRow>
        </RowGroup>
        <RowGroup title="Appearance">
          <InfoRow label="Theme">
            <ChipGroup
              label="Theme"
              options={THEMES}
              value={useSetting('theme')}
              onChange={theme =>
                run(({ settings }) => settings.set('theme', theme))
              }
            />
          </InfoRow>
        </RowGroup>
        <SyncSection />
        <DataSection />
        <RowGroup title="More">
          <ActionRow
            label="Templates"
            glyph={LayoutTemplate}
            onPress={() => navigate('Templates')}
          />
          <ActionRow
            label="Recently Deleted"
            glyph={Trash}
            onPress={() => navigate('RecentlyDeleted')}
          />
          <ActionRow
            label="Privacy"
            glyph={ShieldCheck}
            onPress={() => navigate('Privacy')}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
