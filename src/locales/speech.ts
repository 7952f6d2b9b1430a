// Interface text: speech.

export const en = {};

export const kn: typeof en = {};
