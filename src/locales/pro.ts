// Interface text: pro.

export const en = {};

export const kn: typeof en = {};
