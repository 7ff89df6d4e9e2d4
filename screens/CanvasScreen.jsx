/** Canvas: draws over a blot. Its params are `{ drawingId }`, or `{ blot, transform }` to start. */
import FileX from 'lucide-react-native/icons/file-x';
import { CanvasEditor } from '../src/components/canvas/CanvasEditor';
import { MessageView, ProgressView, Screen, TitleBar } from '../src/components/shared';
import { useCanvasSession } from '../src/hooks/useCanvasSession';

export function CanvasScreen({ route }) {
  const { session, picture, errorMessage } = useCanvasSession(route.params);
  if (session) return <CanvasEditor session={session} picture={picture} />;

  return (
    <Screen header={<TitleBar title="Canvas" />}>
      {errorMessage ? (
        <MessageView icon={FileX} title="Can't open this drawing" message={errorMessage} />
      ) : (
        <ProgressView label="Opening your drawing" />
      )}
    </Screen>
  );
}
