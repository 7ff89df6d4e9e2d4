/** Asks for a palette's name. It is open while it is mounted. */
import { useState } from 'react';
import * as v from 'valibot';
import { paletteNameSchema } from '../../colour/paletteRules';
import { trimText } from '../../text/characters';
import { Dialog, DialogActions, TextField } from '../shared';

export function PaletteNameDialog({ title, initialName = '', confirmLabel, onConfirm, onClose }) {
  const [name, setName] = useState(initialName);
  const [submitCount, setSubmitCount] = useState(0);
  const result = v.safeParse(paletteNameSchema, name);
  // A name that is too long is reported while typing; a missing one only on submit.
  const isErrorVisible = !result.success && (submitCount > 0 || trimText(name) !== '');

  function handleSubmit() {
    setSubmitCount(submitCount + 1);
    if (!result.success) return;
    onConfirm(result.output);
    onClose();
  }

  return (
    <Dialog title={title} isTopAligned onClose={onClose}>
      <TextField
        label="Palette name"
        value={name}
        errorMessage={isErrorVisible ? result.issues[0].message : null}
        submitCount={submitCount}
        autoFocus
        returnKeyType="done"
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
      <DialogActions confirmLabel={confirmLabel} onConfirm={handleSubmit} onCancel={onClose} />
    </Dialog>
  );
}
