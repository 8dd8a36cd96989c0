import { createRoot } from 'react-dom/client';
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
Object.assign(window, { furrow: controls });

rootAt('tools').render(
  <>
    <Panel />
    <AlertBanner />
  </>,
);
followStartRequest().finally(() => rootAt('app').render(<App ports={ports} />));
