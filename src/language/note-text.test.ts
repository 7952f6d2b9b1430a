import { defaultTitle, shareText } from './note-text';

test("the default title is the body's first 30 characters, on one line", () => {
    expect(defaultTitle(`\n one\ntwo ${'x'.repeat(40)}`)).toBe(`one two ${'x'.repeat(22)}`);
});

test('the default title never ends inside a syllable', () => {
    expect(defaultTitle(`${'ಕ'.repeat(27)}ಕ್ಷ್ಮಿ`)).toBe('ಕ'.repeat(27));
    expect(defaultTitle(`${'ಕ'.repeat(24)}ಕ್ಷ್ಮಿಕ`)).toBe(`${'ಕ'.repeat(24)}ಕ್ಷ್ಮಿ`);
});

test('a note with no title of its own is shared as its body alone', () => {
    expect(shareText({ id: '1', title: ' ', body: 'ಮಳೆ' })).toBe('ಮಳೆ');
});
