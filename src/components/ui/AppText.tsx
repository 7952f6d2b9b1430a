// All of the app's text: a size, a colour role, and the font that its script needs.

import Ionicons from '@expo/vector-icons/Ionicons';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { hasKannada } from '@/language/kannada-script';
import { fontFor, type FontFace } from '@/styles/fonts';

const SIZES = {
    display: 'type-display',
    title: 'type-title',
    word: 'type-word',
    body: 'type-body',
    small: 'type-small',
};

const TONES = {
    ink: 'text-ink',
    quiet: 'text-quiet',
    link: 'text-link',
    onfill: 'text-onfill',
    danger: 'text-danger',
    success: 'text-success',
    amber: 'text-amber',
    purple: 'text-purple',
};

export type TextTone = keyof typeof TONES;

export interface AppTextProps extends TextProps {
    size?: keyof typeof SIZES;
    tone?: TextTone;
    face?: FontFace;
}

const ARROW = '→';
const ARROW_GLYPH = String.fromCodePoint(Number(Ionicons.glyphMap['arrow-forward']));
const ARROW_STYLE = { fontFamily: Ionicons.getFontFamily(), verticalAlign: 'middle' } as const;

/** Neither text font has an arrow, so the icon font's stands in. */
function withArrows(children: ReactNode): ReactNode {
    if (typeof children !== 'string' || !children.includes(ARROW)) {
        return children;
    }
    const [first, ...others] = children.split(ARROW);
    return [
        first,
        ...others.flatMap((part, index) => [
            <Text key={index} style={ARROW_STYLE}>
                {ARROW_GLYPH}
            </Text>,
            part,
        ]),
    ];
}

/** `className` is for layout and alignment. Size, colour and weight have their own props. */
export function AppText({
    size = 'body',
    tone = 'ink',
    face = 'regular',
    className = '',
    style,
    children,
    ...props
}: AppTextProps): ReactElement {
    const ownText = Children.toArray(children)
        .filter((child) => typeof child === 'string')
        .join('');
    return (
        <Text
            {...props}
            className={`${SIZES[size]} ${TONES[tone]} ${hasKannada(ownText) ? 'lowered' : ''} ${className}`}
            style={[fontFor(ownText, face), style]}
        >
            {withArrows(children)}
        </Text>
    );
}
