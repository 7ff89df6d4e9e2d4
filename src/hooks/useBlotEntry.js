/** The state of the Enter number form. */
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getBlotInputMessage } from '../blot/getBlotInputMessage';
import { getFutureBlotMessage } from '../blot/getFutureBlotMessage';
import { parseBlotInput } from '../blot/parseBlotInput';
import { useOpenBlot } from './useOpenBlot';
import { useToday } from './useToday';

/** `blot` is null unless `text` names a printed blot. An error shows from a submit to an edit. */
export function useBlotEntry() {
  const { todayNumber } = useToday();
  const { openBlot, isBlotLocked } = useOpenBlot();
  const [{ text, submitCount }, setEntry] = useState({ text: '', submitCount: 0 });

  const parsedInput = parseBlotInput(text);
  const errorMessage = parsedInput.errorCode
    ? getBlotInputMessage(parsedInput.errorCode)
    : getFutureBlotMessage(parsedInput, todayNumber);
  const blot = errorMessage ? null : parsedInput;

  function submitEntry() {
    setEntry({ text, submitCount: submitCount + 1 });
    if (!blot) return;
    Keyboard.dismiss();
    openBlot(blot, { replacesScreen: true });
  }

  return {
    text,
    blot,
    submitCount,
    errorMessage: submitCount > 0 ? errorMessage : null,
    isLocked: blot !== null && isBlotLocked(blot),
    setText: (nextText) => setEntry({ text: nextText, submitCount: 0 }),
    submitEntry,
  };
}
