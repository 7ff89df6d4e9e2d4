/** Today's day key and blot number, which change at local midnight. */
import { useStore } from 'zustand';
import { getBlotNumber } from '../blot/getBlotNumber';
import { useRuntime } from '../context/RuntimeContext';

export function useToday() {
  const todayKey = useStore(useRuntime().lifecycleStore, (state) => state.todayKey);
  return { todayKey, todayNumber: getBlotNumber(todayKey) };
}
