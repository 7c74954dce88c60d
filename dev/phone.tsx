import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import appConfig from '../app.json';
import { createNativeServices } from '../src/native/services';
import { DevApp } from './DevApp';
import { createDevTools } from './devTools';

const devTools = createDevTools(createNativeServices(), createAsyncStorage('standIns'));

function Root() {
  return <DevApp devTools={devTools} fillsWindow />;
}

AppRegistry.registerComponent(appConfig.name, () => Root);
