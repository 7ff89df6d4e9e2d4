/** The user's own palettes. Each edit applies at once and rejects if its write fails. */
import * as v from 'valibot';
import { hexColourSchema } from '../colour/hexColourSchema';
import { MAX_PALETTE_COLOUR_COUNT, paletteNameSchema } from '../colour/paletteRules';
import { createPreferenceStore } from './createPreferenceStore';

/** Returns an array schema that drops an invalid item and keeps the others. */
function createListSchema(itemSchema) {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.filterItems((item) => item !== null),
  );
}

const paletteSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: paletteNameSchema,
  colours: v.pipe(
    createListSchema(v.pipe(hexColourSchema, v.toLowerCase())),
    v.transform((colours) => [...new Set(colours)].slice(0, MAX_PALETTE_COLOUR_COUNT)),
  ),
  themed: v.fallback(v.literal(false), false),
});

const stateSchema = v.object({ palettes: v.fallback(createListSchema(paletteSchema), []) });

export function createPaletteStore({ preferenceStorage, createUuid }) {
  const { getState, getInitialState, subscribe, loadState, updateState } = createPreferenceStore({
    preferenceStorage,
    key: 'palettes',
    schema: stateSchema,
  });

  /** The new palette becomes the first of `palettes`. */
  async function createPalette(name, colours) {
    const palette = v.parse(paletteSchema, { id: createUuid(), name, colours, themed: false });
    await updateState({ palettes: [palette, ...getState().palettes] });
  }

  async function updatePalette(paletteId, getChanges) {
    // Parsed here so that an invalid edit throws; `stateSchema` would drop the whole palette.
    const palettes = getState().palettes.map((palette) =>
      palette.id === paletteId
        ? v.parse(paletteSchema, { ...palette, ...getChanges(palette) })
        : palette,
    );
    await updateState({ palettes });
  }

  return {
    getState,
    getInitialState,
    subscribe,
    loadState,
    createPalette,
    renamePalette: (paletteId, name) => updatePalette(paletteId, () => ({ name })),
    deletePalette: (paletteId) =>
      updateState({ palettes: getState().palettes.filter(({ id }) => id !== paletteId) }),
    addColour: (paletteId, colour) =>
      updatePalette(paletteId, ({ colours }) => ({ colours: [...colours, colour] })),
    removeColour: (paletteId, removedColour) =>
      updatePalette(paletteId, ({ colours }) => ({
        colours: colours.filter((colour) => colour !== removedColour),
      })),
  };
}
