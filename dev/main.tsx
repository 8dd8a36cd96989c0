import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { controls } from './controls';
import { AlertBanner } from './panel/AlertBanner';
import { Panel } from './panel/Panel';
import { ports } from './ports';
import { followStartRequest } from './startRequest';

const rootAt = (id: string): ReturnType<typeof createRoot> =>
  createRoot(document.getElementById(id) as HTMLElement);

// On by default on iOS. It takes the tabs that are not showing out of the page.
enableScreens();
// Without a deadline, lists wait for an idle callback that Chromium may never make.
InteractionManager.setDeadline(50);
Object.assign(window, { furrow: controls });

rootAt('tools').render(
  <>
    <Panel />
    <AlertBanner />
  </>,
);
followStartRequest().finally(() => rootAt('app').render(<App ports={ports} />));
