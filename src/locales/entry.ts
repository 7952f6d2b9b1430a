// Interface text of Entry Detail. The Kannada is model-labelled.

export const en = {
    title: 'Entry',
    meanings: 'Meanings',
    antonyms: 'Antonyms',
    copy: 'Copy word and meanings',
    copied: 'Copied to the clipboard',
    copyFailed: 'That could not be copied.',
    missing: 'Word not found',
    missingHelp: 'This word is not in the dictionary.',
    failed: 'This entry could not be read.',
    recentFailed: 'This word could not be added to your recent searches.',
};

export const kn: typeof en = {
    title: 'ಪದದ ವಿವರ',
    meanings: 'ಅರ್ಥಗಳು',
    antonyms: 'ವಿರುದ್ಧ ಪದಗಳು',
    copy: 'ಪದ ಮತ್ತು ಅರ್ಥಗಳನ್ನು ನಕಲಿಸಿ',
    copied: 'ನಕಲಿಸಲಾಗಿದೆ',
    copyFailed: 'ನಕಲಿಸಲು ಆಗಲಿಲ್ಲ.',
    missing: 'ಪದ ಸಿಗಲಿಲ್ಲ',
    missingHelp: 'ಈ ಪದ ನಿಘಂಟಿನಲ್ಲಿ ಇಲ್ಲ.',
    failed: 'ಈ ಪದದ ವಿವರವನ್ನು ಓದಲು ಆಗಲಿಲ್ಲ.',
    recentFailed: 'ಈ ಪದವನ್ನು ಇತ್ತೀಚಿನ ಹುಡುಕಾಟಗಳಿಗೆ ಸೇರಿಸಲು ಆಗಲಿಲ್ಲ.',
};
