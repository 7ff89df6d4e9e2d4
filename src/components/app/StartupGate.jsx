/** Renders its children once the app has loaded; until then, progress or a way to retry. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useStartup } from '../../hooks/useStartup';
import { Button, MessageView, ProgressView, Screen } from '../shared';

export function StartupGate({ children }) {
  const { status, loadProgress, retryStartup } = useStartup();
  if (status === 'ready') return children;
  return (
    <Screen>
      {status === 'failed' && (
        <MessageView
          icon={CircleAlert}
          title="Blotling couldn't start"
          message="Your drawings are untouched. Check that your device has free space."
        >
          <Button label="Try again" onPress={retryStartup} />
        </MessageView>
      )}
      {status === 'loading' && loadProgress && (
        <ProgressView
          label="Gathering your drawings"
          fraction={loadProgress.completedCount / loadProgress.totalCount}
        />
      )}
    </Screen>
  );
}
