// Runs global.css through NativeWind's phone compiler and runtime, which neither Chromium nor the other tests use.

import { execFileSync } from 'node:child_process';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { VariableContextProvider } from 'react-native-css';
import { Pressable, Text } from 'react-native-css/components';
import { registerCSS } from 'react-native-css/jest';

import { PALETTES } from './palette';

// Tailwind loads its plugins as ES modules, which Jest cannot.
const COMPILE = `
    require('postcss')([require('@tailwindcss/postcss')()])
        .process(require('fs').readFileSync('global.css'), { from: 'global.css' })
        .then(({ css }) => process.stdout.write(css))`;
const CSS = execFileSync(process.execPath, ['-e', COMPILE], { encoding: 'utf8' });

beforeEach(() => {
    registerCSS(CSS);
});

test.each([
    ['type-display', 30],
    ['type-title', 20],
    ['type-word', 17],
    ['type-body', 15],
    ['type-small', 13],
])('on a phone %s is %d points, with lines tall enough for Kannada', (className, fontSize) => {
    render(<Text className={className}>ಲಕ್ಷ್ಮಿ</Text>);

    expect(screen.getByText('ಲಕ್ಷ್ಮಿ')).toHaveStyle({
        fontSize,
        lineHeight: Number((fontSize * 1.6).toFixed(2)),
    });
});

test('on a phone the colour classes follow a switch of palette', () => {
    const themed = ({ ink, panel }) => (
        <VariableContextProvider value={{ '--ink': ink, '--panel': panel }}>
            <Text className="bg-panel text-ink">word</Text>
        </VariableContextProvider>
    );
    render(themed(PALETTES.light));
    expect(screen.getByText('word')).toHaveStyle({ color: PALETTES.light.ink });

    screen.rerender(themed(PALETTES.dark));
    expect(screen.getByText('word')).toHaveStyle({
        color: PALETTES.dark.ink,
        backgroundColor: PALETTES.dark.panel,
    });
});

test('on a phone a control is 44 points and dims while it is pressed', () => {
    render(<Pressable role="button" className="min-h-11 min-w-11 active:opacity-60" />);
    expect(screen.getByRole('button')).toHaveStyle({ minHeight: 44, minWidth: 44 });

    fireEvent(screen.getByRole('button'), 'pressIn');
    expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.6 });
});
