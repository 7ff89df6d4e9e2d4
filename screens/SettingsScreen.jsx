/** Settings, in grouped cards. */
import { AboutSection } from '../src/components/settings/AboutSection';
import { AppearanceSection } from '../src/components/settings/AppearanceSection';
import { DrawingSection } from '../src/components/settings/DrawingSection';
import { ReminderSection } from '../src/components/settings/ReminderSection';
import { SyncSection } from '../src/components/settings/SyncSection';
import { UnlockSection } from '../src/components/settings/UnlockSection';
import { Screen, SectionColumns, TitleBar } from '../src/components/shared';
import { SIZE } from '../src/theme';

export function SettingsScreen() {
  return (
    <Screen header={<TitleBar title="Settings" />} maxWidth={SIZE.wideContentMaxWidth}>
      <SectionColumns
        firstColumn={
          <>
            <ReminderSection />
            <SyncSection />
            <DrawingSection />
          </>
        }
        secondColumn={
          <>
            <AppearanceSection />
            <UnlockSection />
            <AboutSection />
          </>
        }
      />
    </Screen>
  );
}
