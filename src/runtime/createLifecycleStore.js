/** The observable facts that background work reacts to: the day, the foreground and the Canvas. */
import { createStore } from 'zustand/vanilla';
import { getDayKey } from '../calendar/getDayKey';

export function createLifecycleStore() {
  return createStore(() => ({
    todayKey: getDayKey(new Date()),
    isForeground: true,
    isCanvasOpen: false,
  }));
}
