/** The release entry: the app on the phone's own services. */
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import { useState } from 'react';
import { App } from './App';
import { createNativeServices } from './src/native/createNativeServices';
import { registerWidgetTask } from './src/native/registerWidgetTask';

// Services are created on mount: Android also runs this file, with no screen, for its widgets.
function NativeApp() {
  const [services] = useState(createNativeServices);
  return <App services={services} />;
}

registerRootComponent(NativeApp);
registerWidgetTask();
keepSplashScreen();
