// Gives every screen the app's services.

import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';

import { chooseServices, type Services } from '@/services/choose-services';

import { useDatabase } from './database';

const ServicesContext = createContext<Services | null>(null);

/** Goes inside DatabaseProvider. */
export function ServicesProvider({ children }: { children: ReactNode }): ReactElement {
    const db = useDatabase();
    const [services] = useState(() => chooseServices(db));
    return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
    const services = use(ServicesContext);
    if (!services) {
        throw new Error('useServices needs a ServicesProvider above it.');
    }
    return services;
}
