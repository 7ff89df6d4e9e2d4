/** A control's text, on one line that shrinks to fit. */
import { createContext, useContext } from 'react';
import { AppText } from '../shared';
import { MAX_FONT_SCALE } from '../shared/AppText';

/** Limits how far the labels inside it grow with the system's text size. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function ControlLabel(textProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <AppText
      variant="caption"
      tone="secondaryText"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
    />
  );
}
