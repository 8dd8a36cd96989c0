// The database's worker starts while the app's code is still loading.
import './standIns/database';

import('./main');
