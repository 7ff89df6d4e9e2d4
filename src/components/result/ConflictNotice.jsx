/** Marks a conflict copy and offers to keep it as a drawing of its own. */
import Copy from 'lucide-react-native/icons/copy';
import { useKeepCopy } from '../../hooks/useKeepCopy';
import { CONFLICT_EXPLANATION } from '../gallery/ConflictCopyActions';
import { Button, Row, RowGroup } from '../shared';

export function ConflictNotice({ drawingId }) {
  const keepCopy = useKeepCopy();
  return (
    <RowGroup>
      <Row icon={Copy} label="Conflict copy" description={CONFLICT_EXPLANATION} />
      <Button label="Keep copy" variant="plain" onPress={() => keepCopy(drawingId)} />
    </RowGroup>
  );
}
