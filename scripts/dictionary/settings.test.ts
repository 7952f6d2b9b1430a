import { readSettings } from './settings';

describe('the build settings', () => {
    it('take the best dictionary that can be had, with the glossaries', () => {
        expect(readSettings([], {})).toMatchObject({ kind: 'best', glossaries: true, ifStale: false });
        expect(readSettings([], { APP_VARIANT: 'preview', DICTIONARY_GLOSSARIES: '' }).glossaries).toBe(true);
    });

    it('need the full dictionary in CI or with --full, unless the starter is asked for', () => {
        expect(readSettings([], { CI: 'true' }).kind).toBe('full');
        expect(readSettings(['--full'], {}).kind).toBe('full');
        expect(readSettings(['--starter'], { CI: 'true' }).kind).toBe('starter');
    });

    it('stop the store variant until the owner has decided on the glossaries', () => {
        const store = { APP_VARIANT: 'production' };
        expect(() => readSettings([], store)).toThrow('set DICTIONARY_GLOSSARIES to include or exclude');
        expect(readSettings([], { ...store, DICTIONARY_GLOSSARIES: 'exclude' })).toMatchObject({
            kind: 'full',
            glossaries: false,
        });
        expect(readSettings([], { ...store, DICTIONARY_GLOSSARIES: 'include' })).toMatchObject({
            kind: 'full',
            glossaries: true,
        });
    });

    it('refuse the starter for the store variant', () => {
        const env = { APP_VARIANT: 'production', DICTIONARY_GLOSSARIES: 'include' };
        expect(() => readSettings(['--starter'], env)).toThrow('cannot ship the starter');
    });

    it.each([
        [[], { DICTIONARY_GLOSSARIES: 'yes' }, 'DICTIONARY_GLOSSARIES'],
        [[], { APP_VARIANT: 'prod' }, 'APP_VARIANT'],
        [['--stater'], {}, '--stater'],
        [['--starter', '--full'], {}, 'not both'],
    ])('name what is wrong in %j %j', (args, env, message) => {
        expect(() => readSettings(args, env)).toThrow(message);
    });
});
