// Tells a screen reader how many suggestions there are, why there are none, or which one is highlighted.

import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Announcement } from '@/components/ui/Announcement';
import { MAX_QUERY_LENGTH } from '@/models/suggestions';
import type { SearchState, SearchStore } from '@/stores/search';
import { wordsOf } from '@/utils/suggestion-sections';

function describe({ answer, sections, failed, highlighted }: SearchState, t: TFunction): string {
    if (highlighted) {
        return `${highlighted.headword}, ${highlighted.meaning}`;
    }
    if (!answer) {
        return failed ? t('search.failed') : '';
    }
    const count = t('search.count', { count: wordsOf(sections).length });
    switch (answer.status) {
        case 'too-long':
            return t('search.tooLong', { limit: MAX_QUERY_LENGTH });
        case 'other-script':
            return t('search.otherScript');
        case 'no-match':
            return `${t('search.noMatch')}. ${count}`;
        default:
            // With the first word, so that a new list of the same length is still a change to speak.
            return `${count}: ${answer.best?.headword}`;
    }
}

export function SearchAnnouncement({ store }: { store: SearchStore }): ReactElement {
    const { t } = useTranslation();
    return <Announcement text={useStore(store, (state) => describe(state, t))} />;
}
