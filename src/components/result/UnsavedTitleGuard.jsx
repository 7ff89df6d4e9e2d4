/** Asks before the screen closes. Mount it only while a title could not be saved. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../shared';

export function UnsavedTitleGuard() {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Leave without the title?"
      message="The title couldn't be saved. Free up some space on your device to keep it. Your drawing is safe."
      confirmLabel="Leave anyway"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
