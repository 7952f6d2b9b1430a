// The Search screen's state: what is typed, what is shown, and when the one catches up with the other.

import debounce from 'debounce';
import { createStore, type StoreApi } from 'zustand';

import type { EntrySummary } from '@/models/entry';
import type { SearchDirection, Suggestions } from '@/models/suggestions';
import type { Searcher } from '@/search/searcher';
import { toSections, wordsOf, type SuggestionSection } from '@/utils/suggestion-sections';

export const REFRESH_DELAY_MS = 150;

interface Shown {
    /** Null while the field is blank, or when the search failed. */
    answer: Suggestions | null;
    sections: SuggestionSection[];
    failed: boolean;
    /** The row that the arrow keys have reached. */
    highlighted: EntrySummary | null;
}

export interface SearchState extends Shown {
    text: string;
    direction: SearchDirection;
    type(text: string): void;
    setDirection(direction: SearchDirection): void;
    retry(): void;
    /** Shows the answer to the text now in the field, and gives the word that Enter opens, if any. */
    submit(): Promise<EntrySummary | null>;
    /** Moves the highlight a row down (1) or up (-1), passing through the field at either end. */
    moveHighlight(step: 1 | -1): Promise<void>;
    /** Drops the highlight or, with none, the text. */
    escape(): void;
}

export type SearchStore = StoreApi<SearchState>;

const BLANK: Shown = { answer: null, sections: [], failed: false, highlighted: null };

function toShown(answer: Suggestions): Shown {
    return answer.status === 'blank' ? BLANK : { ...BLANK, answer, sections: toSections(answer) };
}

export function createSearchStore(
    searcher: Pick<Searcher, 'suggest'>,
    direction: SearchDirection,
): SearchStore {
    return createStore<SearchState>((set, get) => {
        let latest = Promise.resolve(BLANK);
        let onScreen = latest;
        let submitted: Promise<Shown> | null = null;

        /** Resolves to false if a newer search has begun, whose answer this one must not replace. */
        async function showLatest(): Promise<boolean> {
            const search = latest;
            const shown = await search;
            if (search !== latest) {
                return false;
            }
            if (search !== onScreen) {
                onScreen = search;
                set(shown);
            }
            return true;
        }

        const showAfterPause = debounce(() => void showLatest(), REFRESH_DELAY_MS);

        function showNow(): Promise<boolean> {
            showAfterPause.clear();
            return showLatest();
        }

        /** The search runs during the pause, so that only drawing is left when it ends. */
        function search(change: Partial<Pick<SearchState, 'text' | 'direction'>>): void {
            set({ ...change, highlighted: null });
            const { text, direction } = get();
            latest =
                text === ''
                    ? Promise.resolve(BLANK)
                    : searcher.suggest(text, direction).then(toShown, () => ({ ...BLANK, failed: true }));
        }

        return {
            ...BLANK,
            text: '',
            direction,
            type(text) {
                showAfterPause();
                search({ text });
                if (text === '') {
                    void showNow();
                }
            },
            setDirection(direction) {
                search({ direction });
                void showNow();
            },
            retry() {
                search({});
                void showNow();
            },
            async submit() {
                // Enter pressed again while the dictionary is opening must not open the word twice.
                if (submitted === latest) {
                    return null;
                }
                submitted = latest;
                const current = await showNow();
                submitted = null;
                return current ? (get().highlighted ?? get().answer?.best ?? null) : null;
            },
            async moveHighlight(step) {
                if (!(await showNow())) {
                    return;
                }
                const stops = [null, ...wordsOf(get().sections)];
                const next = (stops.indexOf(get().highlighted) + step + stops.length) % stops.length;
                set({ highlighted: stops[next] });
            },
            escape() {
                if (get().highlighted) {
                    set({ highlighted: null });
                } else {
                    get().type('');
                }
            },
        };
    });
}
