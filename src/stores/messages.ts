// The one short message at the foot of the screen. A new one replaces the last.

import { create } from 'zustand';

export interface MessageOptions {
    action?: { label: string; onPress: () => void };
    durationMs?: number;
}

export interface Message extends MessageOptions {
    id: number;
    text: string;
}

export const useMessage = create<{ message: Message | null }>(() => ({ message: null }));

let lastId = 0;

export function showMessage(text: string, options: MessageOptions = {}): void {
    lastId += 1;
    useMessage.setState({ message: { id: lastId, text, ...options } });
}

/** Leaves a newer message alone, such as one that the action of `id` has just shown. */
export function dismissMessage(id: number): void {
    useMessage.setState(({ message }) => ({ message: message?.id === id ? null : message }));
}
