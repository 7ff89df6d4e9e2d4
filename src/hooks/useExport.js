/** Keeps the Share sheet's image rendered for its current choices. */
import { useEffect, useMemo, useRef } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { SHARE_FORMATS } from '../rendering/share/getFormatLayout';
import { describeGrid } from '../sharing/describeGrid';
import { removeOldExports, writePreviewFile } from '../sharing/exportFiles';
import { getExportFileName } from '../sharing/getExportFileName';
import { getExportKey, renderExport } from '../sharing/renderExport';
import { useAsyncTask } from './useAsyncTask';
import { useDrawingSummaries } from './useDrawingSummaries';

/** `getExport()` resolves to the previewed `{ fileName, bytes }`, once they are ready. */
export function useExport({ subject, format, hasWatermark }) {
  const { services, drawingImages } = useRuntime();
  const { cache } = services.fileStorage;
  const summaries = useDrawingSummaries();
  const grid = useMemo(
    () => (subject.kind === 'drawing' ? null : describeGrid(subject, summaries)),
    [subject, summaries],
  );
  const request = { subject, grid, format, hasWatermark };
  const exportPromiseRef = useRef(null);

  async function createExport(options) {
    const bytes = await renderExport(request, drawingImages, options);
    const previewUri = await writePreviewFile(cache, bytes);
    return { fileName: getExportFileName(request), bytes, previewUri };
  }

  const task = useAsyncTask(getExportKey(request), (options) => {
    exportPromiseRef.current = createExport(options);
    return exportPromiseRef.current;
  });

  useEffect(() => {
    return () => {
      removeOldExports(cache);
    };
  }, [cache]);

  const { width, height } = grid?.layout ?? SHARE_FORMATS[format];
  return {
    preview: {
      uri: task.value?.previewUri,
      aspectRatio: width / height,
      progress: task.progress,
      hasFailed: Boolean(task.error),
    },
    retryExport: task.retryTask,
    getExport: () => exportPromiseRef.current,
  };
}
