// One choice among a few: equal pills for a setting, round chips for a filter.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ChoicesProps<Value> {
    /** What a screen reader calls the group. */
    label: string;
    /** `spokenLabel` is for a label that reads badly aloud, such as EN→KN. */
    options: readonly { value: Value; label: string; spokenLabel?: string; disabled?: boolean }[];
    value: Value;
    onChange: (value: Value) => void;
    /** The option that an automatic choice has settled on, which is tinted. */
    hinted?: Value;
}

// Pills are equal while their labels fit, and wrap when large text makes them too wide.
const SHAPES = {
    pill: { box: 'grow rounded-field px-1', text: 'min-w-17' },
    chip: { box: 'rounded-full px-4', text: '' },
};

const LOOKS = {
    chosen: { colors: 'border-fill bg-fill', tone: 'onfill' },
    hinted: { colors: 'border-brand bg-tint', tone: 'link' },
    plain: { colors: 'border-outline bg-field', tone: 'quiet' },
} as const;

function Choices<Value extends string | number>({
    label,
    options,
    value,
    onChange,
    hinted,
    shape,
}: ChoicesProps<Value> & { shape: keyof typeof SHAPES }): ReactElement {
    return (
        <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
            {options.map((option) => {
                const chosen = option.value === value;
                const unchosen = option.value === hinted ? LOOKS.hinted : LOOKS.plain;
                const { colors, tone } = chosen ? LOOKS.chosen : unchosen;
                const dimming = option.disabled ? 'opacity-40' : '';
                return (
                    <Tappable
                        key={option.value}
                        role="radio"
                        aria-checked={chosen}
                        aria-label={option.spokenLabel ?? option.label}
                        disabled={option.disabled}
                        onPress={() => onChange(option.value)}
                        className={`max-w-full justify-center border py-1 ${SHAPES[shape].box} ${colors} ${dimming}`}
                    >
                        <AppText
                            size="small"
                            face="bold"
                            tone={tone}
                            className={`text-center ${SHAPES[shape].text}`}
                        >
                            {option.label}
                        </AppText>
                    </Tappable>
                );
            })}
        </View>
    );
}

export function Pills<Value extends string | number>(props: ChoicesProps<Value>): ReactElement {
    return <Choices {...props} shape="pill" />;
}

export function FilterChips<Value extends string | number>(props: ChoicesProps<Value>): ReactElement {
    return <Choices {...props} shape="chip" />;
}
