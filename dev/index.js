import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { phoneAdapters } from '../src/platform/native/adapters';
import { withStandIns } from './standIns';

const adapters = withStandIns(
  phoneAdapters,
  phoneAdapters.account.defaultServer ?? 'http://localhost:5173',
);

AppRegistry.registerComponent(name, () => () => <App adapters={adapters} />);
