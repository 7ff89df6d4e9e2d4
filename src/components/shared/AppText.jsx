/** Text in one of the theme's styles and colours. */
import { Text } from 'react-native';
import { useColours } from '../../context/ColoursContext';
import { TEXT_STYLES } from '../../theme';

export const MAX_FONT_SCALE = 2;

/** `variant` is a key of TEXT_STYLES; `tone` is the name of a colour token. */
export function AppText({ variant = 'body', tone = 'text', isCentred, style, ...textProps }) {
  const colours = useColours();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colours[tone] },
        isCentred && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
