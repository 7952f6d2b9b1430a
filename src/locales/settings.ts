// Interface text: settings.

export const en = {};

export const kn: typeof en = {};
