/** Closes the calling screen when the app becomes unlocked, by whatever means. */
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDisplayToast } from '../context/ToastsContext';
import { useEntitlement } from './useEntitlement';

const MESSAGES_BY_SOURCE = {
  purchase: 'Everything is unlocked. Thank you!',
  restore: 'Purchase restored. Everything is unlocked.',
  family: 'Everything is unlocked, thanks to your family.',
};

export function useCloseWhenUnlocked() {
  const navigation = useNavigation();
  const displayToast = useDisplayToast();
  const { isUnlocked, source } = useEntitlement();

  useFocusEffect(
    useCallback(() => {
      if (!isUnlocked) return;
      displayToast(MESSAGES_BY_SOURCE[source], 'success');
      navigation.goBack();
    }, [isUnlocked, source, displayToast, navigation]),
  );
}
