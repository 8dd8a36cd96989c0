import { workerStarted } from './standIns/database';

document.fonts.forEach(font => font.load());
// A worker needs the main thread to start, so it goes first. It then opens the database while the app's code loads.
workerStarted.then(() => import('./main'));
