// The settings in memory. The root layout loads them before any screen is drawn.

import { t } from 'i18next';
import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import { readSettings, writeSetting } from '@/storage/settings';

import { showMessage } from './messages';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(): Promise<void> {
    useSettings.setState(await readSettings());
}

/** Applies a value only once it is stored. A failed write shows a message and changes nothing. */
export async function changeSetting<Name extends keyof Settings>(
    name: Name,
    value: Settings[Name],
): Promise<void> {
    try {
        await writeSetting(name, value);
        useSettings.setState({ [name]: value });
    } catch {
        showMessage(t('common.saveFailed'));
    }
}
