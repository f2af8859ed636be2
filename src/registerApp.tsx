import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import type { Services } from './services/Services';

/** Registers the root component and returns its key. */
export function registerApp(services: Services): string {
  return AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
}
