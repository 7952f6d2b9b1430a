// Closes a quiz's screens and shows the study plan.

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function BackToPlanButton(): ReactElement {
    const { t } = useTranslation();
    return <Button kind="outlined" label={t('quiz.backToPlan')} onPress={() => router.dismissTo('/study')} />;
}
