import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createPorts } from './device/ports';
import { App } from './src/App';

const ports = createPorts();
const Root = () => <App ports={ports} />;

AppRegistry.registerComponent(name, () => Root);
