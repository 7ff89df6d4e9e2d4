/** Edits the user's palettes, and selects the palette that the Canvas shows. */
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { InkSetGrid } from '../src/components/palettes/InkSetGrid';
import { OwnPalettes } from '../src/components/palettes/OwnPalettes';
import {
  AppText,
  Button,
  MessageView,
  Screen,
  SectionColumns,
  TitleBar,
} from '../src/components/shared';
import { useEntitlement } from '../src/hooks/useEntitlement';
import { SIZE } from '../src/theme';

/** Shown when a refund arrives while the screen is open. */
function LockedMessage() {
  const navigation = useNavigation();
  return (
    <MessageView
      icon={Lock}
      title="Palettes are part of Blotling Forever"
      message="Any you've made are kept for when you unlock again."
    >
      <Button label="Unlock" onPress={() => navigation.navigate('Unlock')} />
    </MessageView>
  );
}

export function PalettesScreen() {
  const { isUnlocked } = useEntitlement();
  return (
    <Screen header={<TitleBar title="Palettes" />} maxWidth={SIZE.wideContentMaxWidth}>
      {isUnlocked ? (
        <>
          <AppText tone="secondaryText">Choose a palette to draw with.</AppText>
          <SectionColumns firstColumn={<OwnPalettes />} secondColumn={<InkSetGrid />} />
        </>
      ) : (
        <LockedMessage />
      )}
    </Screen>
  );
}
