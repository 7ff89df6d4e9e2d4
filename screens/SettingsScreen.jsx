/** Settings, in grouped cards. */
import { AppearanceSection } from '../src/components/settings/AppearanceSection';
import { Screen, TitleBar } from '../src/components/shared';

export function SettingsScreen() {
  return (
    <Screen header={<TitleBar title="Settings" />}>
      <AppearanceSection />
    </Screen>
  );
}
