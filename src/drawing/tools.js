/** The drawing tools, in toolbar order. */

export const TOOL_LABELS = {
  pen: 'Pen',
  pencil: 'Pencil',
  marker: 'Marker',
  monoline: 'Monoline',
  fountain: 'Fountain pen',
  watercolour: 'Watercolour',
  crayon: 'Crayon',
  eraser: 'Eraser',
};

export const TOOLS = Object.keys(TOOL_LABELS);
/** The tools that can be the default tool. */
export const BRUSH_TOOLS = TOOLS.filter((tool) => tool !== 'eraser');

/** Each tool's size in page units until the user changes it. */
export const DEFAULT_TOOL_SIZES = {
  pen: 10,
  pencil: 7,
  marker: 30,
  monoline: 8,
  fountain: 16,
  watercolour: 56,
  crayon: 26,
  eraser: 40,
};
