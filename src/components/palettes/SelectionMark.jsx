/** Shows whether a palette is the one on the Canvas. */
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useColours } from '../../context/ColoursContext';
import { SIZE } from '../../theme';

export function SelectionMark({ isSelected }) {
  const colours = useColours();
  if (isSelected) return <CircleCheck size={SIZE.icon} color={colours.accentText} />;
  return <Circle size={SIZE.icon} color={colours.track} />;
}
