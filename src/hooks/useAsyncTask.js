/** Runs cancellable work for a component and reports its progress and outcome. */
import { useEffect, useEffectEvent, useState } from 'react';
import { roundProgress } from '../scheduling/roundProgress';

/**
 * Calls `runTask({ signal, onProgress })` whenever the string `taskKey` changes; null runs nothing.
 * Returns the current key's `{ value, error, progress }`, each undefined until known, and
 * `retryTask`.
 */
export function useAsyncTask(taskKey, runTask) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState({});
  const startTask = useEffectEvent(runTask);

  useEffect(() => {
    if (taskKey === null) return undefined;
    const controller = new AbortController();
    let lastProgress;

    function reportOutcome(fields) {
      if (!controller.signal.aborted) setOutcome({ taskKey, ...fields });
    }

    function handleProgress(fraction) {
      const progress = roundProgress(fraction);
      if (progress !== lastProgress) reportOutcome({ progress });
      lastProgress = progress;
    }

    startTask({ signal: controller.signal, onProgress: handleProgress }).then(
      (value) => reportOutcome({ value }),
      (error) => reportOutcome({ error }),
    );
    return () => {
      controller.abort();
      setOutcome({});
    };
  }, [taskKey, attemptCount]);

  const { value, error, progress } = outcome.taskKey === taskKey ? outcome : {};
  return { value, error, progress, retryTask: () => setAttemptCount((count) => count + 1) };
}
