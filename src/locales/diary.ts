// Interface text: diary.

export const en = {};

export const kn: typeof en = {};
