// Diary List.

import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';

export default function DiaryScreen(): ReactElement {
    return <Page>{null}</Page>;
}
