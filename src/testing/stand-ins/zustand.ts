// zustand, with a way to forget what is in memory, as a relaunch does.

import type * as Zustand from 'zustand';

const actual = jest.requireActual<typeof Zustand>('zustand');
const resets = new Set<() => void>();

function createResettable<State>(initializer: Zustand.StateCreator<State>) {
    const store = actual.create(initializer);
    resets.add(() => store.setState(store.getInitialState(), true));
    return store;
}

export const zustand = {
    ...actual,
    create: <State>(initializer?: Zustand.StateCreator<State>) =>
        initializer ? createResettable(initializer) : createResettable,
};

export function resetStores(): void {
    resets.forEach((reset) => reset());
}
