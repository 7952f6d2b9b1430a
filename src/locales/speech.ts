// Interface text for speech. The Kannada is model-labelled.

export const en = {
    speak: 'Speak {{text}}',
    failed: 'The word could not be spoken. Check the speech settings of your device.',
    noKannadaVoice: 'Kannada voice not installed',
    openSettings: 'Speech settings',
    howToInstall: 'How to install',
    steps: {
        ios: 'Open Settings, then Accessibility, Spoken Content (or Read & Speak), Voices and Kannada. Download a voice and come back.',
        other: 'In the settings of your device, search for "text-to-speech". Install a Kannada voice and come back.',
    },
};

export const kn: typeof en = {
    speak: '{{text}} ಉಚ್ಚರಿಸಿ',
    failed: 'ಪದವನ್ನು ಉಚ್ಚರಿಸಲು ಆಗಲಿಲ್ಲ. ಸಾಧನದ ಧ್ವನಿ ಸೆಟ್ಟಿಂಗ್ಸ್ ಪರಿಶೀಲಿಸಿ.',
    noKannadaVoice: 'ಕನ್ನಡ ಧ್ವನಿ ಸ್ಥಾಪನೆಯಾಗಿಲ್ಲ',
    openSettings: 'ಧ್ವನಿ ಸೆಟ್ಟಿಂಗ್ಸ್',
    howToInstall: 'ಸ್ಥಾಪಿಸುವುದು ಹೇಗೆ',
    steps: {
        ios: 'Settings ತೆರೆದು Accessibility, Spoken Content (ಅಥವಾ Read & Speak), Voices, Kannada ಆರಿಸಿ. ಧ್ವನಿಯನ್ನು ಡೌನ್‌ಲೋಡ್ ಮಾಡಿ ಹಿಂದಿರುಗಿ.',
        other: 'ಸಾಧನದ ಸೆಟ್ಟಿಂಗ್ಸ್‌ನಲ್ಲಿ "text-to-speech" ಎಂದು ಹುಡುಕಿ. ಕನ್ನಡ ಧ್ವನಿಯನ್ನು ಸ್ಥಾಪಿಸಿ ಹಿಂದಿರುಗಿ.',
    },
};
