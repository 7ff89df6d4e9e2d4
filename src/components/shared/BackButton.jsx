/** Returns to the previous screen. */
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { IconButton } from './IconButton';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />;
}
