// Search, the home screen.

import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';

export default function SearchScreen(): ReactElement {
    return <Page>{null}</Page>;
}
