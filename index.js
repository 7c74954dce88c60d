import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { registerReminderAnswers } from './src/actions/reminders/answerReminders';
import { createNativeServices } from './src/native/services';

const services = createNativeServices();
registerReminderAnswers(services);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
