// Interface text: search.

export const en = {};

export const kn: typeof en = {};
