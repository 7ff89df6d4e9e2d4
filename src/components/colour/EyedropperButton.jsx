/** Starts the eyedropper, which needs the unlock. */
import Pipette from 'lucide-react-native/icons/pipette';
import { useUnlockGuard } from '../../hooks/useUnlockGuard';
import { IconButton } from '../shared';

export function EyedropperButton({ isSelected, onPress }) {
  const { isLocked, runWhenUnlocked } = useUnlockGuard();
  return (
    <IconButton
      icon={Pipette}
      label="Eyedropper"
      isSelected={isSelected}
      isLocked={isLocked}
      onPress={() => runWhenUnlocked(onPress)}
    />
  );
}
