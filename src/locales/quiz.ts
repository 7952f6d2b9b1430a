// Interface text: quiz.

export const en = {};

export const kn: typeof en = {};
