/** Replaces the screens after a render error. Unmounting the Canvas has saved its drawing. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button, MessageView, Screen } from '../shared';

export function ErrorFallback({ resetErrorBoundary }) {
  return (
    <Screen>
      <MessageView
        icon={CircleAlert}
        title="Something went wrong"
        message="Your drawings are kept, including the one you had open."
      >
        <Button label="Back to Today" onPress={resetErrorBoundary} />
      </MessageView>
    </Screen>
  );
}
