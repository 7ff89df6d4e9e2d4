/** What the Gallery and the Calendar say before the first drawing. */
import Images from 'lucide-react-native/icons/images';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useOpenBlot } from '../../hooks/useOpenBlot';
import { useToday } from '../../hooks/useToday';
import { Button, MessageView, Row, RowGroup } from '../shared';

const TITLE = 'Your drawings will appear here.';

export function EmptyLibraryMessage() {
  const { openBlot } = useOpenBlot();
  const { todayNumber } = useToday();
  return (
    <MessageView icon={Images} title={TITLE} message="What do you see in today's blot?">
      <Button
        label="Draw today's blot"
        icon={PenLine}
        onPress={() => openBlot({ blotNumber: todayNumber })}
      />
    </MessageView>
  );
}

export function EmptyLibraryCard() {
  return (
    <RowGroup>
      <Row icon={PenLine} label={TITLE} description="Tap today's square to begin." />
    </RowGroup>
  );
}
