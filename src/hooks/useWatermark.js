/** Whether shared images carry the watermark: always while locked, otherwise as the user chose. */
import { useSetting } from './useSetting';
import { useUnlockGuard } from './useUnlockGuard';

export function useWatermark() {
  const { isLocked, runWhenUnlocked } = useUnlockGuard();
  const [watermarkOn, setWatermarkOn] = useSetting('watermarkOn');
  return {
    isLocked,
    hasWatermark: isLocked || watermarkOn,
    setHasWatermark: (isOn) => runWhenUnlocked(() => setWatermarkOn(isOn)),
  };
}
