// The banner ad. Put it last in a column, so that it takes its own space and covers nothing.

import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/context/services';
import { useEntitlement } from '@/stores/entitlement';

/** Takes no space until an ad has loaded. With Pro, the ad network is never called. */
export function AdBanner(): ReactElement | null {
    const { ads } = useServices();
    const wanted = useEntitlement(({ proState }) => proState === 'none' || proState === 'verifying');
    const [loaded, setLoaded] = useState(false);

    useEffect(() => {
        if (wanted) {
            ads.load().then(
                () => setLoaded(true),
                () => setLoaded(false),
            );
        }
    }, [ads, wanted]);

    return wanted && loaded ? <View testID="ad-banner">{ads.render()}</View> : null;
}
