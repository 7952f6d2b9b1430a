// Says why the databases could not be opened, and offers to try again.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StorageFailure } from '@/models/storage-failure';

import { FaultPage } from './FaultPage';

interface StorageNoticeProps {
    failure: StorageFailure;
    dictionaryBytes: number;
    onRetry: () => void;
}

export function StorageNotice({ failure, dictionaryBytes, onRetry }: StorageNoticeProps): ReactElement {
    const { t } = useTranslation();
    const megabytes = Math.ceil(dictionaryBytes / 1e6);
    return (
        <FaultPage
            title={t(`startup.failure.${failure.kind}.title`)}
            text={t(`startup.failure.${failure.kind}.text`, { megabytes })}
            detail={failure.message}
            action={{ label: t('common.retry'), onPress: onRetry }}
        />
    );
}
