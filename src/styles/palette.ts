// Every colour of the app, by role. NativeWind, Paper and the navigators all read from here.

import type { Lighting } from '@/models/settings';

const WHITE = '#ffffff';
const SHARED = { brand: '#208aef', fill: '#1572cc', onfill: WHITE };

const LIGHT = {
    ...SHARED,
    page: WHITE,
    panel: '#f5f8fa',
    field: '#f9f9f9',
    line: '#e0e0e0',
    outline: '#c4c9cd',
    ink: '#11181c',
    quiet: '#626a70',
    link: '#1269bd',
    tint: '#e6f1fc',
    gold: '#c27c00',
    danger: '#c03030',
    dangertint: '#fdecec',
    success: '#1a7340',
    successtint: '#e4f5ea',
    amber: '#935b00',
    purple: '#7d45c4',
};

export type ColorRole = keyof typeof LIGHT;
export type Palette = Record<ColorRole, string>;

const DARK: Palette = {
    ...SHARED,
    page: '#151718',
    panel: '#1e2426',
    field: '#252b2d',
    line: '#2d3438',
    outline: '#454c50',
    ink: '#ecedee',
    quiet: '#9ba1a6',
    link: '#5aabf7',
    tint: '#172c40',
    gold: '#f5a623',
    danger: '#f28080',
    dangertint: '#3a1f21',
    success: '#5cc98a',
    successtint: '#16301f',
    amber: '#e8b04f',
    purple: '#bd9af2',
};

export const PALETTES: Record<Lighting, Palette> = { light: LIGHT, dark: DARK };
