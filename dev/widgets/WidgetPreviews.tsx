import { lazy, Suspense, type ReactElement } from 'react';
import { Choice, Group, useWatched } from '../panel/controls';
import { createSwitch } from '../switches';

const HomeScreen = lazy(async () => ({
  default: (await import('./HomeScreen')).HomeScreen,
}));

// Hidden at first, because the previews redraw every second.
const previews = createSwitch<'hidden' | 'light' | 'dark'>('widgets', 'hidden');

export function WidgetPreviews(): ReactElement {
  const shown = useWatched(previews);
  return (
    <Group title="Widgets and Lock Screen">
      <Choice
        of={previews}
        labels={{ hidden: 'Hide', light: 'Show by day', dark: 'Show by night' }}
      />
      <Suspense>{shown !== 'hidden' && <HomeScreen scheme={shown} />}</Suspense>
    </Group>
  );
}
