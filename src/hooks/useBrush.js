/** The selected tool and colour, and each tool's remembered size and opacity. */
import { useState } from 'react';
import { useSetting } from './useSetting';

export function useBrush() {
  const [defaultTool] = useSetting('defaultTool');
  const [toolSettings, setToolSettings] = useSetting('toolSettings');
  const [colour, setColour] = useSetting('brushColour');
  const [inkTool, setInkTool] = useState(defaultTool);
  const [isErasing, setIsErasing] = useState(false);
  const [previewChanges, setPreviewChanges] = useState(null);
  const tool = isErasing ? 'eraser' : inkTool;
  const { size, opacity } = toolSettings[tool];
  const style = { tool, colour, size, opacity };

  return {
    style,
    previewStyle: previewChanges && { ...style, ...previewChanges },
    selectTool(nextTool) {
      setIsErasing(nextTool === 'eraser');
      if (nextTool !== 'eraser') setInkTool(nextTool);
    },
    selectColour(nextColour) {
      setIsErasing(false);
      setColour(nextColour);
    },
    toggleEraser: () => setIsErasing((wasErasing) => !wasErasing),
    // Both take `{ size }` or `{ opacity }`.
    previewTool: setPreviewChanges,
    updateTool(changes) {
      setPreviewChanges(null);
      setToolSettings({ ...toolSettings, [tool]: { size, opacity, ...changes } });
    },
  };
}
