/** The last cell of an own palette's swatches. On a full palette it states the limit. */
import Plus from 'lucide-react-native/icons/plus';
import { getCapacityError } from '../../colour/paletteRules';
import { useDisplayToast } from '../../context/ToastsContext';
import { IconButton } from '../shared';

export function AddColourButton({ palette, onPress }) {
  const displayToast = useDisplayToast();
  const capacityError = getCapacityError(palette);
  return (
    <IconButton
      icon={Plus}
      label={`Add a colour to ${palette.name}`}
      onPress={capacityError ? () => displayToast(capacityError) : onPress}
    />
  );
}
