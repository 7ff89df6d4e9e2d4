/** The "Share week" and "Share month" buttons. */
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useUnlockGuard } from '../../hooks/useUnlockGuard';
import { ButtonRow, RowGroup } from '../shared';

/** While the app is locked, the callbacks run only after a purchase. */
export function GridShareRows({ onShareWeek, onShareMonth }) {
  const { isLocked, runWhenUnlocked } = useUnlockGuard();
  return (
    <RowGroup>
      <ButtonRow
        icon={LayoutGrid}
        label="Share week"
        isLocked={isLocked}
        onPress={() => runWhenUnlocked(onShareWeek)}
      />
      <ButtonRow
        icon={Grid3x3}
        label="Share month"
        isLocked={isLocked}
        onPress={() => runWhenUnlocked(onShareMonth)}
      />
    </RowGroup>
  );
}
