/** What the Gallery and the Calendar say before the first drawing. */
import PenLine from 'lucide-react-native/icons/pen-line';
import { useOpenBlot } from '../../hooks/useOpenBlot';
import { useToday } from '../../hooks/useToday';
import { BlotPicture } from '../drawing/BlotPicture';
import { Button, MessageView, Row, RowGroup } from '../shared';

const TITLE = 'Your drawings will appear here.';
const BLOT_SIZE = 200;

export function EmptyLibraryMessage() {
  const { openBlot } = useOpenBlot();
  const blot = { blotNumber: useToday().todayNumber };
  return (
    <MessageView
      picture={<BlotPicture blot={blot} size={BLOT_SIZE} />}
      title={TITLE}
      message="What do you see in today's blot?"
    >
      <Button label="Draw today's blot" icon={PenLine} onPress={() => openBlot(blot)} />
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
