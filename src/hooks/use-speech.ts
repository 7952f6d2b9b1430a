// Speaking with the user's settings, and what the user is told when that is not possible.

import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '@/context/services';
import type { Lang } from '@/models/entry';
import { pronounce } from '@/services/speech-player';
import { showMessage } from '@/stores/messages';
import { useSettings } from '@/stores/settings';

import { useSheets } from './use-sheets';

const NOTICE_MS = 8000;

export const VOICE_SETTINGS = { en: 'voiceEn', kn: 'voiceKn' } as const;

/** The link to the system's speech settings. Where there is none, or it fails, written steps. */
export function useVoiceHelp(): { label: string; onPress: () => void } {
    const { t } = useTranslation();
    const { openSettings } = useServices().speech;
    const { choose } = useSheets();

    function showSteps(): void {
        const message = t(Platform.OS === 'ios' ? 'speech.steps.ios' : 'speech.steps.other');
        void choose({ title: t('speech.noKannadaVoice'), message, items: [] });
    }

    return openSettings
        ? { label: t('speech.openSettings'), onPress: () => void openSettings().catch(showSteps) }
        : { label: t('speech.howToInstall'), onPress: showSteps };
}

export function useSpeak(): (text: string, lang: Lang) => Promise<void> {
    const { t } = useTranslation();
    const { speech } = useServices();
    const help = useVoiceHelp();
    const settings = useSettings();

    return async (text, language) => {
        const voice = settings[VOICE_SETTINGS[language]] ?? undefined;
        const outcome = await pronounce(speech, text, { language, rate: settings.speechRate, voice });
        if (outcome === 'no-kannada-voice') {
            showMessage(t('speech.noKannadaVoice'), { action: help, durationMs: NOTICE_MS });
        } else if (outcome === 'failed') {
            showMessage(t('speech.failed'));
        }
    };
}
