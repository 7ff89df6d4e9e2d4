/** What Result and the Canvas show for a drawing that is deleted, replaced or unreadable. */
import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Button, MessageView, Screen, TitleBar } from '../shared';

const DELETED_TEXT = {
  title: 'This drawing is no longer here',
  message: 'It was deleted, or replaced by a newer version, on one of your devices.',
};

export function MissingDrawing({ errorMessage }) {
  const navigation = useNavigation();
  const text = errorMessage
    ? { title: "This drawing won't open", message: errorMessage }
    : DELETED_TEXT;
  return (
    <Screen header={<TitleBar title="Drawing" />}>
      <MessageView icon={ImageOff} {...text}>
        <Button label="Go back" onPress={navigation.goBack} />
      </MessageView>
    </Screen>
  );
}
