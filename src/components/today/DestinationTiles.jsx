/** Today's tiles: Calendar, Gallery, Enter number, Random blot and Palettes. */
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hash from 'lucide-react-native/icons/hash';
import Images from 'lucide-react-native/icons/images';
import Palette from 'lucide-react-native/icons/palette';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet } from 'react-native';
import { formatDrawingCount } from '../../drawing/formatDrawingCount';
import { useDrawingSummaries } from '../../hooks/useDrawingSummaries';
import { useOpenBlot } from '../../hooks/useOpenBlot';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useUnlockGuard } from '../../hooks/useUnlockGuard';
import { SIZE } from '../../theme';
import { ButtonRow, FadeInView, RowGroup } from '../shared';
import { Tile } from './Tile';

export function DestinationTiles() {
  const navigation = useNavigation();
  const drawingCount = useDrawingSummaries().length;
  const { isLocked, runWhenUnlocked } = useUnlockGuard();
  const { openRandomBlot } = useOpenBlot();
  const pairStyle = useScreenLayout().hasLargeText ? styles.column : styles.row;
  return (
    <>
      <FadeInView index={2} style={pairStyle}>
        <Tile
          icon={CalendarDays}
          label="Calendar"
          description="Your days in ink"
          onPress={() => navigation.navigate('Calendar')}
        />
        <Tile
          icon={Images}
          iconTone="blue"
          label="Gallery"
          description={drawingCount === 0 ? 'All your drawings' : formatDrawingCount(drawingCount)}
          onPress={() => navigation.navigate('Gallery')}
        />
      </FadeInView>
      <FadeInView index={3} style={pairStyle}>
        <Tile
          icon={Hash}
          iconTone="success"
          label="Enter number"
          description="Draw a friend's blot"
          onPress={() => navigation.navigate('EnterNumber')}
        />
        <Tile
          icon={Shuffle}
          iconTone="purple"
          label="Random blot"
          description="A fresh one-off"
          isLocked={isLocked}
          onPress={openRandomBlot}
        />
      </FadeInView>
      <FadeInView index={4}>
        <RowGroup>
          <ButtonRow
            icon={Palette}
            iconTone="pink"
            label="Palettes"
            description="Your colours and themed inks"
            isLocked={isLocked}
            onPress={() => runWhenUnlocked(() => navigation.navigate('Palettes'))}
          />
        </RowGroup>
      </FadeInView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: SIZE.cardGap },
  column: { gap: SIZE.cardGap },
});
