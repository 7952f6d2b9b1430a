// Interface text: startup.

export const en = {};

export const kn: typeof en = {};
