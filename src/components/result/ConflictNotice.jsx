/** Marks a conflict copy and offers to keep it as a drawing of its own. */
import Copy from 'lucide-react-native/icons/copy';
import { useKeepCopy } from '../../hooks/useKeepCopy';
import { Button, Row, RowGroup } from '../shared';

export function ConflictNotice({ drawingId }) {
  const keepCopy = useKeepCopy();
  return (
    <RowGroup>
      <Row
        icon={Copy}
        label="Conflict copy"
        description="This drawing was changed on two devices, so both versions were saved."
      />
      <Button label="Keep copy" variant="plain" onPress={() => keepCopy(drawingId)} />
    </RowGroup>
  );
}
