/** The former name of useDrawingSummaries. */
export { useDrawingSummaries as useDeferredSummaries } from './useDrawingSummaries';
