/** The release entry: the app on the phone's own services. */
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import { App } from './App';
import { createNativeServices } from './src/native/createNativeServices';
import { registerWidgetTask } from './src/native/registerWidgetTask';

// Services are created on render: Android also runs this file, with no screen, for its widgets.
registerRootComponent(() => <App services={createNativeServices()} />);
registerWidgetTask();
keepSplashScreen();
