// Auto, EN→KN and KN→EN. In Auto, the direction that was detected is tinted.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DirectionPills } from '@/components/ui/DirectionPills';
import { SEARCH_DIRECTIONS } from '@/models/suggestions';
import type { SearchStore } from '@/stores/search';

const DIRECTION_FROM = { en: 'en_kn', kn: 'kn_en' } as const;

export function SearchDirectionPills({ store }: { store: SearchStore }): ReactElement {
    const { t } = useTranslation();
    const direction = useStore(store, (state) => state.direction);
    const searched = useStore(store, (state) => state.answer?.lang);
    return (
        <DirectionPills
            label={t('search.direction')}
            directions={SEARCH_DIRECTIONS}
            value={direction}
            hinted={direction === 'auto' && searched ? DIRECTION_FROM[searched] : undefined}
            onChange={store.getState().setDirection}
        />
    );
}
