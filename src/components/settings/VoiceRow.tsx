// The voice for one language, or the way to install a Kannada one.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/GroupRow';
import { useSheets } from '@/hooks/use-sheets';
import { useVoiceHelp, VOICE_SETTINGS } from '@/hooks/use-speech';
import { useVoices } from '@/hooks/use-voices';
import type { Lang } from '@/models/entry';
import { changeSetting, useSettings } from '@/stores/settings';

export function VoiceRow({ lang }: { lang: Lang }): ReactElement {
    const { t } = useTranslation();
    const { choose } = useSheets();
    const help = useVoiceHelp();
    const voices = useVoices(lang);
    const savedId = useSettings((settings) => settings[VOICE_SETTINGS[lang]]);
    const label = t(`settings.voice.${lang}`);
    if (!voices) {
        return <GroupRow label={label} />;
    }
    if (lang === 'kn' && voices.length === 0) {
        return (
            <GroupRow
                label={label}
                value={help.label}
                detail={t('speech.noKannadaVoice')}
                onPress={help.onPress}
            />
        );
    }

    const items = [
        { id: null, label: t('settings.defaultVoice') },
        ...voices.map(({ id, name, needsNetwork }) => ({
            id,
            label: needsNetwork ? t('settings.onlineVoice', { name }) : name,
        })),
    ];
    const current = items.find(({ id }) => id === savedId) ?? items[0];

    async function chooseVoice(): Promise<void> {
        const item = await choose({ title: label, items });
        if (item) {
            await changeSetting(VOICE_SETTINGS[lang], item.id);
        }
    }

    return <GroupRow label={label} value={current.label} onPress={chooseVoice} />;
}
