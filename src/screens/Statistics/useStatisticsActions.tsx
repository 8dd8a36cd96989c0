import Share from 'lucide-react-native/icons/share';
import type { HeaderAction } from '../../components/Screen/Screen';
import { useOpenSheet } from '../../components/Sheet/SheetStack';
import { TimesheetSheet } from '../../components/Transfer/TimesheetSheet';

export function useStatisticsActions(): HeaderAction[] {
  const openSheet = useOpenSheet();
  return [
    {
      label: 'Export timesheet',
      glyph: Share,
      onPress: () => openSheet(<TimesheetSheet />),
    },
  ];
}
