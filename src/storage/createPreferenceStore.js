/** An observable object that is kept under one key of `preferenceStorage`. */
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

/**
 * `schema` is a valibot object schema in which every entry has a fallback, so an invalid stored
 * value falls back alone. `updateState` applies `changes` at once and rejects if the write fails.
 */
export function createPreferenceStore({ preferenceStorage, key, schema }) {
  const defaultState = v.parse(schema, {});
  const storedTextSchema = v.fallback(v.pipe(v.string(), v.parseJson(), schema), defaultState);
  const { getState, getInitialState, setState, subscribe } = createStore(() => defaultState);

  async function loadState() {
    setState(v.parse(storedTextSchema, await preferenceStorage.getItem(key)));
  }

  async function updateState(changes) {
    setState(v.parse(schema, { ...getState(), ...changes }));
    await preferenceStorage.setItem(key, JSON.stringify(getState()));
  }

  return { getState, getInitialState, subscribe, loadState, updateState };
}
