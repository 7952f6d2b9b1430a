import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { rmSync } from 'node:fs';

import { launchApp, passTime, relaunchApp, tap } from '@/testing/app';
import { readTable } from '@/testing/database';
import { databaseFile } from '@/testing/device';
import { localServices } from '@/testing/services';

// Search stays mounted under other screens.
const banner = () => screen.queryByTestId('ad-banner', { includeHiddenElements: true });

async function buy(outcome: 'Succeeds' | 'Pending' | 'Cancelled') {
    await act(async () => router.navigate('/upgrade'));
    await passTime();
    await tap(outcome, 'radio');
    await tap('Buy');
}

test('acceptance 11: a cancelled payment leaves the ads, and a completed one removes them', async () => {
    await launchApp();
    expect(banner()).toBeVisible();

    await buy('Cancelled');
    expect(screen.getByText('The test payment was cancelled.')).toBeOnTheScreen();
    expect(screen.getByText('₹99')).toBeVisible();
    expect(screen.getByText(/It takes no money/)).toBeVisible();
    expect(banner()).not.toBeNull();
    expect(await readTable('Entitlement')).toEqual([]);

    await buy('Succeeds');
    expect(screen.getByText('Pro active')).toBeVisible();
    expect(banner()).toBeNull();
});

test('Pro holds after a restart, though the store cannot be reached', async () => {
    await launchApp();
    await buy('Succeeds');
    localServices.billing.status = () => Promise.reject(new Error('offline'));
    const load = jest.spyOn(localServices.ads, 'load');
    await relaunchApp();
    expect(banner()).toBeNull();
    expect(load).not.toHaveBeenCalled();
});

test('"Verifying" keeps the ads, and is checked again at each launch', async () => {
    await launchApp();
    await buy('Pending');
    expect(screen.getByText('Verifying')).toBeVisible();
    await relaunchApp();
    expect(banner()).toBeVisible();

    localServices.billing.test.setOutcome('succeed');
    await relaunchApp();
    expect(banner()).toBeNull();
});

test('Restore says when there is nothing to restore, and brings Pro back after a reinstall', async () => {
    await launchApp('/settings');
    await tap('Restore purchase');
    expect(screen.getByText('There is no purchase to restore.')).toBeOnTheScreen();

    await buy('Succeeds');
    rmSync(databaseFile());
    // A store that tells only when the user asks.
    localServices.billing.status = async () => ({ state: 'none' });
    await relaunchApp('/settings');
    expect(screen.queryByText('Pro active')).toBeNull();
    await tap('Restore purchase');
    expect(screen.getByText('Pro active')).toBeVisible();
});

test('an ad that fails to load leaves no gap', async () => {
    localServices.ads.failsToLoad = true;
    await launchApp();
    expect(banner()).toBeNull();
});

test.each(['/note', '/quiz/setup'])('no ad shows at %s', async (url) => {
    await launchApp(url);
    expect(screen.queryByTestId('ad-banner')).toBeNull();
});
