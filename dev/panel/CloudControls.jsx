/** The switches of the fake cloud and network, and a second device. */
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import {
  deleteLatestDrawing,
  drawTodaysBlot,
  editLatestDrawing,
  uploadTruncatedFile,
} from '../secondDevice';
import { PanelButton, PanelSection } from './PanelParts';

const CLOUD_SWITCHES = [
  { label: 'Slow (8 s)', name: 'latencyMs', onValue: 8000, offValue: 0 },
  { label: 'Failing', name: 'isUnavailable', onValue: true, offValue: false },
  { label: 'Signed out', name: 'isSignedOut', onValue: true, offValue: false },
  { label: 'Quota full', name: 'isQuotaExceeded', onValue: true, offValue: false },
  { label: 'Other account', name: 'locationNumber', onValue: 2, offValue: 1 },
  { label: 'Android directory', name: 'provider', onValue: 'directory', offValue: 'icloud' },
];

const SECOND_DEVICE_ACTIONS = {
  "Draw today's blot": drawTodaysBlot,
  'Edit latest drawing': editLatestDrawing,
  'Delete latest drawing': deleteLatestDrawing,
  'Upload truncated file': uploadTruncatedFile,
};

export function CloudControls({ services: { cloudStorage, network } }) {
  const switches = useStore(cloudStorage.switches);
  const isConnected = useSyncExternalStore(network.addConnectionListener, network.isConnected);
  return (
    <>
      <PanelSection title="Cloud (takes effect on the next sync pass)">
        <PanelButton
          label="No network"
          isSelected={!isConnected}
          onPress={() => network.setConnected(!isConnected)}
        />
        {CLOUD_SWITCHES.map(({ label, name, onValue, offValue }) => {
          const isOn = switches[name] === onValue;
          return (
            <PanelButton
              key={name}
              label={label}
              isSelected={isOn}
              onPress={() => cloudStorage.switches.setState({ [name]: isOn ? offValue : onValue })}
            />
          );
        })}
      </PanelSection>
      <PanelSection title="Second device">
        {Object.entries(SECOND_DEVICE_ACTIONS).map(([label, changeCloud]) => (
          <PanelButton key={label} label={label} onPress={() => changeCloud(cloudStorage)} />
        ))}
      </PanelSection>
    </>
  );
}
