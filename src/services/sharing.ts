// Hands plain text to the system's share sheet. expo-sharing takes only files.

import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export interface Sharing {
    /** `copied` where a browser has no sheet. Closing the sheet is not a failure. */
    share(text: string): Promise<'offered' | 'copied'>;
}

export const deviceSharing: Sharing = {
    async share(text) {
        if (Platform.OS === 'web' && !navigator.share) {
            if (!(await setStringAsync(text))) {
                throw new Error('The browser refused to copy.');
            }
            return 'copied';
        }
        try {
            // iOS drops a `title`, so everything goes in the message.
            await Share.share({ message: text });
        } catch (error) {
            // A browser rejects when its sheet is closed. Phones resolve.
            if ((error as Error).name !== 'AbortError') {
                throw error;
            }
        }
        return 'offered';
    },
};
