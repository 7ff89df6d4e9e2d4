/** Result's less frequent actions. It is open while it is mounted. */
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import { ButtonRow, RowGroup, Sheet } from '../shared';

export function ResultMenu({ isDrawAgainLocked, onDrawAgainPress, onDeletePress, onClose }) {
  return (
    <Sheet title="More" onClose={onClose}>
      <RowGroup>
        <ButtonRow
          icon={CopyPlus}
          label="Draw it again"
          description="A fresh page with the same blot. This drawing is kept."
          isLocked={isDrawAgainLocked}
          onPress={onDrawAgainPress}
        />
        <ButtonRow icon={Trash} iconTone="error" label="Delete" onPress={onDeletePress} />
      </RowGroup>
    </Sheet>
  );
}
