/** The user's palettes, the palette that the Canvas shows, and their edits. */
import { useStore } from 'zustand';
import { BASE_PALETTE, THEMED_PALETTES } from '../colour/builtInPalettes';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { useEntitlement } from './useEntitlement';
import { useSetting } from './useSetting';

/** `activePalette` is the base palette while locked; the selection returns with the unlock. */
export function usePalettes() {
  const { paletteStore } = useRuntime();
  const displayToast = useDisplayToast();
  const { isUnlocked } = useEntitlement();
  const ownPalettes = useStore(paletteStore, (state) => state.palettes);
  const [activePaletteId, selectPalette] = useSetting('activePaletteId');
  const unlockedPalettes = isUnlocked ? [...ownPalettes, ...THEMED_PALETTES] : [];

  function reportWriteError() {
    displayToast("Couldn't save your palettes. Your device may be full.", 'error');
  }

  /** Also selects the new palette. */
  function createPalette(name, colours) {
    paletteStore.createPalette(name, colours).catch(reportWriteError);
    selectPalette(paletteStore.getState().palettes[0].id);
  }

  return {
    ownPalettes,
    activePalette: unlockedPalettes.find(({ id }) => id === activePaletteId) ?? BASE_PALETTE,
    selectPalette,
    createPalette,
    renamePalette: (id, name) => paletteStore.renamePalette(id, name).catch(reportWriteError),
    deletePalette: (id) => paletteStore.deletePalette(id).catch(reportWriteError),
    addColour: (id, colour) => paletteStore.addColour(id, colour).catch(reportWriteError),
    removeColour: (id, colour) => paletteStore.removeColour(id, colour).catch(reportWriteError),
  };
}
