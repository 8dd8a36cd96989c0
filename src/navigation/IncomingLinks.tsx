import { useContext, useEffect } from 'react';
import { usePremiumGate } from '../components/Premium/usePremiumGate';
import {
  SheetStackContext,
  type SheetStack,
} from '../components/Sheet/SheetStack';
import { parseLink } from '../domain/links';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLatest } from '../hooks/useLatest';
import { useServices } from '../hooks/useStore';

const TABS = {
  home: 'Home',
  projects: 'Projects',
  timer: 'Timer',
  statistics: 'Statistics',
} as const;
const HOME_SCREENS = { today: 'Today', notes: 'QuickNotes' } as const;

/** A sheet with unsaved typing stays, and so do those below it. */
function closeIdleSheets(sheets: SheetStack): void {
  const open = sheets.entries.get();
  const lowest = open[open.findLastIndex(({ guard }) => guard.current) + 1];
  if (lowest) {
    sheets.close(lowest.id);
  }
}

/** Opens the screen that a widget, the Lock Screen timer or an alert links to. */
export function IncomingLinks(): null {
  const { links } = useServices().ports;
  const { navigate, openTab, openProject } = useAppNavigation();
  const sheets = useContext(SheetStackContext);
  const showPaywall = usePremiumGate();

  const follow = useLatest((url: string | null) => {
    const link = parseLink(url ?? '');
    if (!link) {
      return;
    }
    closeIdleSheets(sheets);
    switch (link.to) {
      case 'project':
        return openProject(link.id);
      case 'premium':
        return showPaywall();
      case 'today':
      case 'notes':
        return navigate('Home', {
          screen: HOME_SCREENS[link.to],
          initial: false,
          pop: true,
        });
      default:
        return openTab(TABS[link.to]);
    }
  });

  useEffect(() => {
    links.initial().then(follow);
    return links.onIncoming(follow);
  }, [follow, links]);

  return null;
}
