/** The app and the dev panel, which can restart it. */
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import { DevPanel } from './panel/DevPanel';

export function DevApp({ services }) {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <SafeAreaProvider>
      <App key={launchCount} services={services} />
      <DevPanel services={services} restartApp={() => setLaunchCount((count) => count + 1)} />
    </SafeAreaProvider>
  );
}
