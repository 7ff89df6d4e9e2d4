/** A button that passes its own view to `onPress`, for an iPad's share popover to point at. */
import { useRef } from 'react';
import { View } from 'react-native';
import { Button } from '../shared';

export function AnchoredButton({ onPress, ...buttonProps }) {
  const anchorRef = useRef(null);
  return (
    <View ref={anchorRef} collapsable={false}>
      <Button onPress={() => onPress(anchorRef.current)} {...buttonProps} />
    </View>
  );
}
