// Interface text: entry.

export const en = {};

export const kn: typeof en = {};
