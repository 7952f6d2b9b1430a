// The pills that choose a direction: Auto, EN→KN or KN→EN.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchDirection } from '@/models/suggestions';

import { Pills } from './Choices';

interface DirectionPillsProps<Direction> {
    label: string;
    directions: readonly Direction[];
    value: Direction;
    onChange: (direction: Direction) => void;
    hinted?: Direction;
}

export function DirectionPills<Direction extends SearchDirection>({
    directions,
    ...props
}: DirectionPillsProps<Direction>): ReactElement {
    const { t } = useTranslation();
    const options = directions.map((value) => {
        const key: SearchDirection = value;
        return {
            value,
            label: t(`common.direction.${key}`),
            spokenLabel: t(`common.directionInFull.${key}`),
        };
    });
    return <Pills {...props} options={options} />;
}
