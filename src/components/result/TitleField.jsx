/** The optional title, with a counter that appears near the limit. */
import { StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../drawing/constants';
import { countCodePoints } from '../../text/characters';
import { AppText, TextField } from '../shared';

const MIN_COUNTED_LENGTH = 45;

export function TitleField({ title, hasSaveFailed, onChange, onBlur }) {
  const characterCount = countCodePoints(title);
  return (
    <View>
      <TextField
        label="Title"
        placeholder="What did you see? (optional)"
        value={title}
        // The input counts UTF-16 units, so a fixed maxLength would allow only half as many emoji.
        maxLength={characterCount >= MAX_TITLE_LENGTH ? title.length : undefined}
        returnKeyType="done"
        errorMessage={hasSaveFailed ? 'Not saved yet.' : undefined}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {characterCount >= MIN_COUNTED_LENGTH && (
        <AppText variant="caption" tone="secondaryText" style={styles.counter}>
          {characterCount} of {MAX_TITLE_LENGTH}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: 0, right: 0 },
});
