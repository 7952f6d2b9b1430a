// Study Plan.

import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanList } from '@/components/study/PlanList';
import { Page } from '@/components/ui/Page';

export default function StudyScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Page>
            <Tabs.Screen options={{ title: t('study.title'), tabBarLabel: t('common.tabs.study') }} />
            <PlanList />
        </Page>
    );
}
