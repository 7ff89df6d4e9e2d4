/** The mark on a control that needs the unlock. */
import Lock from 'lucide-react-native/icons/lock';
import { useColours } from '../../context/ColoursContext';
import { SIZE } from '../../theme';

export function LockIcon({ tone = 'secondaryText' }) {
  return <Lock size={SIZE.smallIcon} color={useColours()[tone]} />;
}
