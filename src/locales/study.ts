// Interface text: study.

export const en = {};

export const kn: typeof en = {};
