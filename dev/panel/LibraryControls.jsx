/** Replaces the library with sample drawings, or clears it. */
import { useState } from 'react';
import { clearLibrary, fillLibrary } from '../sampleDrawings/sampleLibrary';
import { PanelButton, PanelSection } from './PanelParts';

const DAY_COUNTS = { '3 drawings': 3, 'A month': 31, 'A year': 365 };

export function LibraryControls({ services, restartApp }) {
  const [progress, setProgress] = useState(null);

  async function handleFillPress(dayCount) {
    await fillLibrary(services, { dayCount, onProgress: setProgress }).finally(() =>
      setProgress(null),
    );
    restartApp();
  }

  if (progress !== null) {
    return <PanelSection title={`Drawing samples: ${Math.round(progress * 100)}%`} />;
  }
  return (
    <PanelSection title="Replace the library">
      {Object.entries(DAY_COUNTS).map(([label, dayCount]) => (
        <PanelButton key={label} label={label} onPress={() => handleFillPress(dayCount)} />
      ))}
      <PanelButton label="Clear library" onPress={() => clearLibrary(services).then(restartApp)} />
    </PanelSection>
  );
}
