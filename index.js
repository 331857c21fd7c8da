import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { phoneAdapters } from './src/platform/native/adapters';

AppRegistry.registerComponent(name, () => () => (
  <App adapters={phoneAdapters} />
));
