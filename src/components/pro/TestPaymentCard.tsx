// Says that a purchase is only a test, and lets the tester choose how it ends.

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pills } from '@/components/ui/Choices';
import { TEST_OUTCOMES, type TestOutcome, type TestPayments } from '@/services/billing';

export function TestPaymentCard({ payments }: { payments: TestPayments }): ReactElement {
    const { t } = useTranslation();
    const [outcome, setOutcome] = useState(payments.getOutcome);

    function choose(chosen: TestOutcome): void {
        payments.setOutcome(chosen);
        setOutcome(chosen);
    }

    return (
        <Card className="gap-2">
            <AppText face="bold">{t('pro.test.notice')}</AppText>
            <AppText size="small" tone="quiet">
                {t('pro.test.choose')}
            </AppText>
            <Pills
                label={t('pro.test.choose')}
                options={TEST_OUTCOMES.map((value) => ({ value, label: t(`pro.test.outcome.${value}`) }))}
                value={outcome}
                onChange={choose}
            />
        </Card>
    );
}
