import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Appearance, useColorScheme } from 'react-native';

import { PALETTES } from '@/styles/palette';
import { launchApp, press, relaunchApp } from '@/testing/app';
import { setDiskFull } from '@/testing/device';
import { searchField } from '@/testing/search-screen';

const schemeShown = () =>
    ['light', 'dark'].find((scheme) => PALETTES[scheme].quiet === searchField().props.placeholderTextColor);

function setSystemScheme(scheme) {
    jest.mocked(useColorScheme).mockReturnValue(scheme);
}

test.each(['light', 'dark'])("the theme is the system's %s one by default", async (scheme) => {
    setSystemScheme(scheme);
    await launchApp();

    expect(schemeShown()).toBe(scheme);
});

test("the switch is remembered, and the system's own parts follow it", async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    setSystemScheme('light');
    await launchApp();
    await press(screen.getByRole('button', { name: 'Switch to the dark theme' }));
    await relaunchApp();

    expect(schemeShown()).toBe('dark');
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a switch that cannot be stored says so, and changes nothing', async () => {
    setSystemScheme('light');
    await launchApp();
    setDiskFull(true);
    await press(screen.getByRole('button', { name: 'Switch to the dark theme' }));

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(schemeShown()).toBe('light');
});

test('an unreadable setting falls back to its default, and the others stand', async () => {
    setSystemScheme('light');
    await AsyncStorage.multiSet([
        ['settings.theme', '{"dar'],
        ['settings.uiLang', '"fr"'],
        ['settings.defaultDirection', '"kn_en"'],
    ]);
    await launchApp();

    expect(schemeShown()).toBe('light');
    expect(screen.getByRole('radio', { name: 'Kannada to English' })).toBeChecked();
});
