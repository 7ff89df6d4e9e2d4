/** The observable facts that background work reacts to: the day, the foreground and the Canvas. */
import { createStore } from 'zustand/vanilla';
import { getTodayKey } from '../calendar/getTodayKey';

export function createLifecycleStore() {
  return createStore(() => ({
    todayKey: getTodayKey(),
    isForeground: true,
    isCanvasOpen: false,
  }));
}
