/** The unlock's status in Settings, and the way to buy or restore it. */
import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEntitlement } from '../../hooks/useEntitlement';
import { ButtonRow, Row, RowGroup } from '../shared';

const DESCRIPTIONS_BY_SOURCE = {
  purchase: 'Purchased. Thank you for supporting Blotling.',
  restore: 'Restored from your store account.',
  family: 'Shared with you by your family.',
};

export function UnlockSection() {
  const navigation = useNavigation();
  const { isUnlocked, source } = useEntitlement();
  return (
    <RowGroup title="Blotling Forever">
      {isUnlocked ? (
        <Row
          icon={BadgeCheck}
          iconTone="success"
          label="Unlocked"
          description={DESCRIPTIONS_BY_SOURCE[source]}
        />
      ) : (
        <ButtonRow
          icon={Sparkles}
          label="Unlock or restore"
          description="You're using the free version."
          onPress={() => navigation.navigate('Unlock')}
        />
      )}
    </RowGroup>
  );
}
