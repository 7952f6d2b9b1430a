import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as partOfSpeechLabel from '@/components/ui/PartOfSpeechLabel';
import { dictionaryPath } from '@/storage/device-files';
import { launchApp, passTime, press, relaunchApp } from '@/testing/app';
import { damageBytes, damageTable } from '@/testing/damage';
import { databaseFile, killAt, setDiskFull } from '@/testing/device';
import { listedWords, searchField, searchFor } from '@/testing/search-screen';

jest.mock('@/components/ui/PartOfSpeechLabel', () => ({ PartOfSpeechLabel: jest.fn(() => null) }));

async function expectSearchWorks() {
    await searchFor('water');
    expect(listedWords()[0]).toBe('water');
}

test('a first launch on a full disk says so, and Retry opens the app once there is room', async () => {
    setDiskFull(true);
    await launchApp();
    expect(screen.getByText(/Check that the device has free space/)).toBeVisible();
    expect(screen.queryByLabelText('Search for a word')).toBeNull();

    await press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByText('The app could not open its storage')).toBeVisible();

    setDiskFull(false);
    await press(screen.getByRole('button', { name: 'Retry' }));
    await expectSearchWorks();
});

test('the first launch says that the dictionary is being set up, and recovers if it is killed then', async () => {
    void killAt(/^copy$/);
    await launchApp();
    expect(screen.getByText('Setting up the dictionary…')).toBeVisible();

    await relaunchApp();

    expect(screen.queryByText('Setting up the dictionary…')).toBeNull();
    await expectSearchWorks();
});

test('a repair that fails in the middle of a search keeps what was typed, and answers after Retry', async () => {
    await launchApp();
    damageTable(dictionaryPath(), 'Sense');
    await relaunchApp();
    setDiskFull(true);

    await searchFor('water');
    expect(screen.getByText('The dictionary could not be set up')).toBeVisible();
    setDiskFull(false);
    await press(screen.getByRole('button', { name: 'Retry' }));

    expect(searchField()).toHaveDisplayValue('water');
    expect(listedWords()[0]).toBe('water');
});

test('damaged records are reported at launch', async () => {
    await launchApp();
    damageBytes(databaseFile(), 0, 100);

    await relaunchApp();

    expect(screen.getByText('Your saved data is damaged')).toBeVisible();
});

describe('a crash in a screen shows a way back to Search', () => {
    const ENTRY = '/entry?lang=en&word=water';

    async function expectWayBack() {
        expect(screen.getByText('Something went wrong')).toBeVisible();
        await press(screen.getByRole('button', { name: 'Go to Search' }));
        await passTime(100);
        expect(screen.queryByText('Something went wrong')).toBeNull();
        expect(searchField()).toBeVisible();
    }

    beforeEach(() => {
        jest.spyOn(console, 'error').mockImplementation();
        jest.mocked(partOfSpeechLabel.PartOfSpeechLabel).mockImplementation(() => {
            throw new Error('A fault in drawing an entry');
        });
    });

    test('when the screen was opened in the app', async () => {
        await launchApp();
        await act(async () => router.push(ENTRY));
        await passTime();

        await expectWayBack();
    });

    test('when the app was opened by a link to that screen', async () => {
        await launchApp(ENTRY);

        await expectWayBack();
    });
});
