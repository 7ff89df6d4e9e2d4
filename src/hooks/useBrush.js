/** The selected tool and colour, and each tool's remembered size and opacity. */
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { BASE_PALETTE } from '../colour/builtInPalettes';
import { useEntitlement } from './useEntitlement';
import { useSetting } from './useSetting';

export function useBrush() {
  const [defaultTool] = useSetting('defaultTool');
  const [toolSettings, setToolSettings] = useSetting('toolSettings');
  const [storedColour, setColour] = useSetting('brushColour');
  const isColourAllowed =
    useEntitlement().isUnlocked || BASE_PALETTE.colours.includes(storedColour);
  const colour = isColourAllowed ? storedColour : BASE_PALETTE.colours[0];
  const [brushTool, setBrushTool] = useState(defaultTool);
  const [isErasing, setIsErasing] = useState(false);
  // A store, so that dragging a slider renders the preview and not the whole toolbar.
  const [previewStore] = useState(() => createStore(() => ({ style: null })));
  const tool = isErasing ? 'eraser' : brushTool;
  const style = { tool, colour, ...toolSettings[tool] };

  return {
    style,
    eraserStyle: { tool: 'eraser', colour, ...toolSettings.eraser },
    previewStore,
    selectTool(nextTool) {
      setIsErasing(nextTool === 'eraser');
      if (nextTool !== 'eraser') setBrushTool(nextTool);
    },
    selectColour(nextColour) {
      setIsErasing(false);
      setColour(nextColour);
    },
    toggleEraser: () => setIsErasing((wasErasing) => !wasErasing),
    // In both, `changes` is `{ size }` or `{ opacity }`.
    previewTool: (changes) => previewStore.setState({ style: { ...style, ...changes } }),
    updateTool(changes) {
      previewStore.setState({ style: null });
      setToolSettings({ ...toolSettings, [tool]: { ...toolSettings[tool], ...changes } });
    },
  };
}

/** Returns the stroke style under the slider that is being dragged, or null. */
export function useBrushPreview({ previewStore }) {
  return useStore(previewStore, (state) => state.style);
}
