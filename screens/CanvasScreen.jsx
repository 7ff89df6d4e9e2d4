/** Canvas: draws over a blot. Its params are `{ drawingId }`, or `{ blot, transform }` to start. */
import { CanvasEditor } from '../src/components/canvas/CanvasEditor';
import { MissingDrawing } from '../src/components/drawing/MissingDrawing';
import { ProgressView, Screen, TitleBar } from '../src/components/shared';
import { useCanvasSession } from '../src/hooks/useCanvasSession';

export function CanvasScreen({ route }) {
  const { session, picture, errorMessage } = useCanvasSession(route.params);
  if (session) return <CanvasEditor session={session} picture={picture} />;
  if (errorMessage) return <MissingDrawing errorMessage={errorMessage} />;
  return (
    <Screen header={<TitleBar title="Canvas" />}>
      <ProgressView label="Opening your drawing" />
    </Screen>
  );
}
