/** The user's settings, with their schema and defaults. */
import * as v from 'valibot';
import { BASE_COLOURS } from '../colour/baseColours';
import { hexColourSchema } from '../colour/hexColourSchema';
import { opacitySchema, strokeSizeSchema } from '../drawing/drawingSchema';
import { BRUSH_TOOLS, DEFAULT_TOOL_SIZES, TOOLS } from '../drawing/tools';
import { createPreferenceStore } from './createPreferenceStore';

/** Returns an object schema that falls back, as a whole, to the fallbacks of its `entries`. */
function createGroupSchema(entries) {
  const schema = v.object(entries);
  return v.fallback(schema, v.getFallbacks(schema));
}

function createToolSchema(tool) {
  return createGroupSchema({
    size: v.fallback(strokeSizeSchema, DEFAULT_TOOL_SIZES[tool]),
    opacity: v.fallback(opacitySchema, 1),
  });
}

const settingsSchema = v.object({
  reminderOn: v.fallback(v.boolean(), false),
  reminderTime: v.fallback(v.pipe(v.string(), v.isoTime()), '18:00'),
  defaultTool: v.fallback(v.picklist(BRUSH_TOOLS), 'pen'),
  lastOpenedBlot: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(1)), 1),
  themeMode: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  hapticsOn: v.fallback(v.boolean(), true),
  leftHanded: v.fallback(v.boolean(), false),
  // 'auto' until a stylus first touches the page; after that, the user's switch.
  fingerDrawing: v.fallback(v.picklist(['auto', 'on', 'off']), 'auto'),
  toolSettings: createGroupSchema(
    Object.fromEntries(TOOLS.map((tool) => [tool, createToolSchema(tool)])),
  ),
  brushColour: v.fallback(hexColourSchema, BASE_COLOURS[0].hex),
  // null selects the base colours.
  activePaletteId: v.fallback(v.nullable(v.string()), null),
  // Read only while unlocked: a locked app always adds the watermark.
  watermarkOn: v.fallback(v.boolean(), false),
});

export function createSettingsStore(preferenceStorage) {
  return createPreferenceStore({ preferenceStorage, key: 'settings', schema: settingsSchema });
}
