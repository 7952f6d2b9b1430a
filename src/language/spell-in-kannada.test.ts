import { romanize } from './romanize';
import { spellInKannada } from './spell-in-kannada';

test.each([
    ['maneyalli', 'ಮನೆಯಲ್ಲಿ'],
    ['neeru', 'ನೀರು'],
    ['haLLi', 'ಹಳ್ಳಿ'],
    ['ondu', 'ಒಂದು'],
    ['Ramesh', 'ರಮೆಶ್'],
    ['MANE', 'ಮನೆ'],
    ['lakshmi', 'ಲಕ್ಷ್ಮಿ'],
])('%s is spelt %s', (latin, kannada) => {
    expect(spellInKannada(latin)).toBe(kannada);
});

test.each(['ಕನ್ನಡ', 'ಸಂತೋಷ', 'ಕೃಷಿ', 'ದುಃಖ'])("the app's own romanization spells %s again", (word) => {
    expect(spellInKannada(romanize(word))).toBe(word);
});
