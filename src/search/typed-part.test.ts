import { splitTypedPart } from './typed-part';

test.each([
    ['water', 'wat', 'wat'],
    ['Monday', ' mon', 'Mon'],
    ['café', 'cafe', 'café'],
    ['mother-in-law', 'mother i', 'mother-i'],
    ['ನೀರು', 'ನ', 'ನೀ'],
    ['ಪುಸ್ತಕ', 'ಪುಸ', 'ಪುಸ್ತ'],
    ['ಪುಸ್ತಕ', 'ಪುಸ್ತ್', 'ಪುಸ್ತ'],
    ['ಲಕ್ಷ್ಮಿ', 'ಲಕ್', 'ಲಕ್ಷ್ಮಿ'],
    ['ಒಂದು', 'ಒನ್ದ', 'ಒಂದು'],
    ['go', 'went', ''],
    ['water', '', ''],
])('in %s, typing %j emphasises %j', (headword, query, typed) => {
    expect(splitTypedPart(headword, query)).toEqual([typed, headword.slice(typed.length)]);
});
