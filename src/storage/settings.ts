// Keeps the settings in AsyncStorage, each under its own key, so that one bad value spoils no other.

import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS, SETTINGS_SCHEMA, type Settings } from '@/models/settings';

function keyOf(name: string): string {
    return `settings.${name}`;
}

async function readValue(name: string): Promise<unknown> {
    try {
        return JSON.parse((await AsyncStorage.getItem(keyOf(name))) ?? 'null');
    } catch {
        return null;
    }
}

/** Never rejects: whatever cannot be read has its default. */
export async function readSettings(): Promise<Settings> {
    const values = await Promise.all(
        Object.keys(DEFAULT_SETTINGS).map(async (name) => [name, await readValue(name)]),
    );
    return SETTINGS_SCHEMA.parse(Object.fromEntries(values));
}

export function writeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void> {
    return AsyncStorage.setItem(keyOf(name), JSON.stringify(value));
}
