/** Fires the stylus gestures. */
import { PanelButton, PanelSection } from './PanelParts';

export function StylusControls({ services: { stylus } }) {
  return (
    <PanelSection title="Stylus">
      <PanelButton label="Double-tap" onPress={() => stylus.emitGesture('doubleTap')} />
      <PanelButton label="Squeeze" onPress={() => stylus.emitGesture('squeeze')} />
    </PanelSection>
  );
}
