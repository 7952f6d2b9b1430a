// What the app needs from an ad network.

import type { ReactElement } from 'react';

export interface AdSlot {
    /** Rejects if there is no ad to show. */
    load(): Promise<void>;
    /** The banner. Called only after `load` has succeeded. */
    render(): ReactElement;
}
