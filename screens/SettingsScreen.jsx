/** Settings, in grouped cards. */
import { AppearanceSection } from '../src/components/settings/AppearanceSection';
import { DrawingSection } from '../src/components/settings/DrawingSection';
import { SyncSection } from '../src/components/settings/SyncSection';
import { UnlockSection } from '../src/components/settings/UnlockSection';
import { Screen, TitleBar } from '../src/components/shared';

export function SettingsScreen() {
  return (
    <Screen header={<TitleBar title="Settings" />}>
      <UnlockSection />
      <DrawingSection />
      <AppearanceSection />
      <SyncSection />
    </Screen>
  );
}
