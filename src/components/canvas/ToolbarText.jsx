/** One line of text in a control whose size is fixed to leave room for the page. */
import { AppText } from '../shared';
import { MAX_TOOLBAR_FONT_SCALE } from './getCanvasLayout';

export function ToolbarText(textProps) {
  return (
    <AppText
      variant="caption"
      tone="secondaryText"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      {...textProps}
    />
  );
}
