/** The licence texts of the app's fonts and libraries. */
import { useState } from 'react';
import { LicenceList } from '../src/components/settings/LicenceList';
import { AppText, Screen, Sheet, TitleBar } from '../src/components/shared';

export function LicencesScreen() {
  const [licence, setLicence] = useState(null);
  return (
    <>
      <Screen
        header={<TitleBar title="Licences" />}
        isCovered={licence !== null}
        isScrollable={false}
      >
        <LicenceList onSelect={setLicence} />
      </Screen>
      {licence && (
        <Sheet title={licence.name} onClose={() => setLicence(null)}>
          <AppText selectable variant="small">
            {licence.text}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
