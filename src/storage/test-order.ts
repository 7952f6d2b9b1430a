// The local billing's order. It stands for the store's own record, so it is kept outside the user's database.

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Order } from '@/models/entitlement';

const KEY = 'localBilling.order';

export async function readTestOrder(): Promise<Order | null> {
    return JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
}

export function writeTestOrder(order: Order): Promise<void> {
    return AsyncStorage.setItem(KEY, JSON.stringify(order));
}
