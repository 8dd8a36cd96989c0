import { useEffect } from 'react';
import { usePremiumGate } from '../components/Premium/usePremiumGate';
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

/** Opens the screen that a widget, the Lock Screen timer or an alert links to. */
export function IncomingLinks(): null {
  const { links } = useServices().ports;
  const { navigate, openTab, openProject } = useAppNavigation();
  const showPaywall = usePremiumGate();

  const follow = useLatest((url: string | null) => {
    const link = parseLink(url ?? '');
    if (!link) {
      return;
    }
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
