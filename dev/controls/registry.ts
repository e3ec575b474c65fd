import { create } from 'zustand';

/** A switch on the preview's panel that a fake reads. */
export interface Control<Option extends string> {
  getValue(): Option;
  setValue(value: Option): void;
  /** Reports every change. Returns the function that unsubscribes. */
  subscribe(listener: (value: Option) => void): () => void;
}

interface ControlDefinition {
  label: string;
  options: readonly string[];
}

interface ActionDefinition {
  label: string;
  run(): unknown;
}

export const controlDefinitions: ControlDefinition[] = [];
export const actionDefinitions: ActionDefinition[] = [];

/** The chosen option of each control, by label. A control without an entry has its first option. */
export const useControlStore = create<Record<string, string>>(() => ({}));

/** Adds a select to the panel. The first of `options` is the default. */
export function defineControl<const Option extends string>(
  label: string,
  options: readonly [Option, ...Option[]],
): Control<Option> {
  controlDefinitions.push({ label, options });
  const getValue = () =>
    options.find(option => option === useControlStore.getState()[label]) ?? options[0];
  return {
    getValue,
    setValue: value => useControlStore.setState({ [label]: value }),
    subscribe: listener =>
      useControlStore.subscribe((values, previousValues) => {
        if (values[label] !== previousValues[label]) {
          listener(getValue());
        }
      }),
  };
}

/** Adds a button to the panel. */
export function defineAction(label: string, run: () => unknown): void {
  actionDefinitions.push({ label, run });
}
