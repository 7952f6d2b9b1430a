// Notes: nothing typed is lost.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS, AppState, Share } from 'react-native';

import { launchApp, passTime, press, relaunchApp, tap } from '@/testing/app';
import { readTable } from '@/testing/database';
import { killAt, setDiskFull } from '@/testing/device';
import { field, listedTitles, startNote, write } from '@/testing/diary';

const savedBodies = async () => (await readTable('Note')).map(({ body }) => body);

async function deleteNote(answer: 'Delete' | 'Cancel') {
    jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(({ options }, choose) =>
        choose(options.indexOf(answer)),
    );
    await tap('Delete note');
}

test('acceptance 10: the list follows a note as it is made, edited, shared and deleted', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launchApp('/diary');
    expect(screen.getByText('No notes yet.')).toBeVisible();

    await tap('New note');
    await write('body', 'ಇಂದು ಮಳೆ');
    await tap('Back');
    expect(listedTitles()).toEqual(['ಇಂದು ಮಳೆ']);

    await press(screen.getByTestId('note-title'));
    await write('title', 'ಸೋಮವಾರ');
    await tap('Share');
    expect(share).toHaveBeenCalledWith({ message: 'ಸೋಮವಾರ\n\nಇಂದು ಮಳೆ' });
    expect(await readTable('Note')).toMatchObject([{ title: 'ಸೋಮವಾರ' }]);
    await tap('Back');
    expect(listedTitles()).toEqual(['ಸೋಮವಾರ']);

    await press(screen.getByTestId('note-title'));
    await deleteNote('Cancel');
    expect(await savedBodies()).toHaveLength(1);
    await deleteNote('Delete');
    expect(screen.getByText('No notes yet.')).toBeVisible();
});

test('a note is saved 1 s after the last edit, exactly as typed', async () => {
    const typed = '  ಆನ್\u200cಲೈನ್ ರ\u200d್ಯಾಲಿ ಕ\u0CC6\u0CC2\n';
    await startNote();
    await write('body', 'ಆ');
    await passTime(900);
    await write('body', typed);
    await passTime(999);
    expect(await savedBodies()).toEqual([]);
    await passTime(1);
    expect(await savedBodies()).toEqual([typed]);
});

test('going to the background saves at once', async () => {
    await startNote();
    await write('body', 'ಮಳೆ');
    await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall[1]('background'));
    await relaunchApp('/diary');
    expect(listedTitles()).toEqual(['ಮಳೆ']);
});

test('an app killed during an autosave keeps the last whole save', async () => {
    await startNote();
    await write('body', 'ಒಂದು');
    await passTime(1000);
    void killAt(/INTO Note/);
    await write('body', 'ಒಂದು ಎರಡು');
    await passTime(1000);
    await relaunchApp('/diary');
    expect(listedTitles()).toEqual(['ಒಂದು']);
});

test('on a full disk the failure shows, the text stays even after leaving, and it is saved later', async () => {
    await startNote();
    setDiskFull(true);
    await write('body', 'ಮಳೆ');
    await passTime(1000);
    expect(screen.getByText(/Not saved yet/)).toBeVisible();
    expect(field('body')).toHaveDisplayValue('ಮಳೆ');
    await tap('Back');
    expect(listedTitles()).toEqual(['ಮಳೆ']);

    setDiskFull(false);
    await passTime(3000);
    expect(screen.queryByText(/Not saved yet/)).toBeNull();
    expect(await savedBodies()).toEqual(['ಮಳೆ']);
});

test('a waiting save does not bring back a deleted note', async () => {
    await startNote();
    await write('body', 'ಮಳೆ');
    await deleteNote('Delete');
    await passTime(5000);
    expect(await savedBodies()).toEqual([]);
});

test('a note that is left empty is discarded, even one that had been saved', async () => {
    await startNote();
    await write('body', 'ಮಳೆ');
    await passTime(1000);
    await write('body', ' \n');
    await tap('Back');
    expect(await savedBodies()).toEqual([]);
});

test.each([
    ['title', 120, /title holds 120/],
    ['body', 20_000, /note holds 20,000/],
])('a paste past the limit of the %s gets a message, and cuts nothing', async (name, limit, message) => {
    await startNote();
    await write(name, 'ಕ'.repeat(limit));
    expect(screen.queryByText(message)).toBeNull();
    await write(name, 'ಗ' + 'ಕ'.repeat(limit));
    expect(screen.getByText(message)).toBeVisible();
    expect(field(name)).toHaveDisplayValue('ಕ'.repeat(limit));
});

test('notes are listed newest first, and searched as the dictionary searches', async () => {
    await launchApp('/diary');
    for (const [title, body] of [
        ['Café', 'ಆನ್\u200cಲೈನ್ ಅಂಗಡಿ'],
        ['sale', '50% off a_b'],
        ['plain', '500 off axb'],
    ]) {
        await tap('New note');
        await write('title', title);
        await write('body', body);
        await passTime(10);
        await tap('Back');
    }
    for (const [query, titles] of [
        ['', ['plain', 'sale', 'Café']],
        [' CAFE ', ['Café']],
        ['ಆನ್ಲೈನ್ ಅ೦ಗಡಿ', ['Café']],
        ['50%', ['sale']],
        ['a_b', ['sale']],
        ["'", []],
    ]) {
        fireEvent.changeText(screen.getByLabelText('Search notes'), query);
        await passTime();
        expect(listedTitles()).toEqual(titles);
    }
});
