import i18next, { getFixedT } from 'i18next';

import './index';

// As on Hermes.
delete Intl.PluralRules;

function flatten(text, path = '') {
    return typeof text === 'string'
        ? [[path, text]]
        : Object.entries(text).flatMap(([key, value]) => flatten(value, `${path}.${key}`));
}

test('plurals work without Intl.PluralRules', () => {
    expect([1, 2].map((count) => getFixedT('en')('search.count', { count }))).toEqual([
        '1 suggestion',
        '2 suggestions',
    ]);
    expect([1, 2].map((count) => getFixedT('kn')('search.count', { count }))).toEqual(['1 ಸಲಹೆ', '2 ಸಲಹೆಗಳು']);
});

test('every Kannada text has the placeholders of its English one', () => {
    const placeholders = (lang) =>
        flatten(i18next.getResourceBundle(lang, 'translation')).map(([key, text]) => [
            key,
            text.match(/{{\w+/g)?.sort(),
        ]);

    expect(Object.fromEntries(placeholders('kn'))).toEqual(Object.fromEntries(placeholders('en')));
});
