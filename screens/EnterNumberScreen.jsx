/** Opens the blot of a number or code that a friend sent. */
import CaseUpper from 'lucide-react-native/icons/case-upper';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EnteredBlotCard } from '../src/components/enterNumber/EnteredBlotCard';
import { EntryGuide } from '../src/components/enterNumber/EntryGuide';
import { Button, RowGroup, Screen, SwitchRow, TextField, TitleBar } from '../src/components/shared';
import { useBlotEntry } from '../src/hooks/useBlotEntry';
import { TEXT_STYLES } from '../src/theme';

export function EnterNumberScreen() {
  const entry = useBlotEntry();
  const [hasCode, setHasCode] = useState(false);
  return (
    <Screen header={<TitleBar title="Enter number" />}>
      <TextField
        // Remounting focuses the field again, which brings up the other keyboard.
        key={hasCode ? 'code' : 'number'}
        label="Blot number or code"
        hint="Type it, or paste your friend's message."
        placeholder={hasCode ? 'R-7K2Q9' : 'No.'}
        value={entry.text}
        errorMessage={entry.errorMessage}
        submitCount={entry.submitCount}
        keyboardType={hasCode ? 'ascii-capable' : 'number-pad'}
        returnKeyType="go"
        submitBehavior="submit"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onChangeText={entry.setText}
        onSubmitEditing={entry.submitEntry}
        style={styles.input}
      />
      <Button label="Open blot" isLocked={entry.isLocked} onPress={entry.submitEntry} />
      <RowGroup>
        <SwitchRow icon={CaseUpper} label="Have a code?" isOn={hasCode} onChange={setHasCode} />
      </RowGroup>
      {entry.blot ? (
        <EnteredBlotCard blot={entry.blot} isLocked={entry.isLocked} />
      ) : (
        <EntryGuide />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: TEXT_STYLES.blotNumber.fontFamily,
    fontSize: TEXT_STYLES.blotNumber.fontSize,
  },
});
