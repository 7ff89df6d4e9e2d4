/** What the Canvas is doing besides drawing. The modes exclude each other. */
import { useState } from 'react';

/** `mode` is 'drawing', 'rotating', 'toolPalette', 'blotStyle', 'brushEyedropper' or 'blotEyedropper'. */
export function useCanvasMode() {
  const [mode, setMode] = useState('drawing');
  const toggleMode = (nextMode) => setMode(mode === nextMode ? 'drawing' : nextMode);
  return {
    mode,
    isRotating: mode === 'rotating',
    isSheetOpen: mode === 'toolPalette' || mode === 'blotStyle',
    setMode,
    resetMode: () => setMode('drawing'),
    toggleRotation: () => toggleMode('rotating'),
    toggleToolPalette: () => toggleMode('toolPalette'),
  };
}
