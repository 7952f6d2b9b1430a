// Says that a note could not be saved, for as long as that is so.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAutosave } from '@/stores/autosave';

import { Warning } from './Warning';

export function SaveWarning(): ReactElement | null {
    const { t } = useTranslation();
    const failed = useAutosave((state) => state.failed);
    return failed ? <Warning text={t('diary.notSaved')} /> : null;
}
