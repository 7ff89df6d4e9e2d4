/** A `widget` service that keeps its images and timeline in memory. */
import { getDayKey } from '../src/calendar/getDayKey';
import { createFakeFileStorage } from './fakeFileStorage';

/** With `isAvailable: false` the app prepares no timeline, which spares a test its images. */
export function createFakeWidget({ isAvailable = true } = {}) {
  let timeline = [];
  return {
    isAvailable,
    directory: createFakeFileStorage().cache,
    async setTimeline(entries) {
      timeline = entries;
    },

    getTimeline: () => timeline,
    /** Returns the entry that a home screen shows at the current time. */
    getVisibleEntry: () => timeline.findLast(({ dayKey }) => dayKey <= getDayKey(new Date())),
  };
}
