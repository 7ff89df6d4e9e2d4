/** What the Canvas is doing besides drawing. The modes exclude each other. */
import { useState } from 'react';

export function useCanvasMode() {
  const [mode, setMode] = useState('drawing');
  const toggleMode = (nextMode) => setMode(mode === nextMode ? 'drawing' : nextMode);
  return {
    mode,
    isRotating: mode === 'rotating',
    isSheetOpen: mode === 'toolPalette' || mode === 'blotStyle',
    isPickingColour: mode === 'brushEyedropper' || mode === 'blotEyedropper',
    setMode,
    resetMode: () => setMode('drawing'),
    toggleRotation: () => toggleMode('rotating'),
    toggleToolPalette: () => toggleMode('toolPalette'),
  };
}
