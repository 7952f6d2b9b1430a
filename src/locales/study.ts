// Interface text for the study plan. The Kannada is model-labelled.

export const en = {
    title: 'Study Plan',
    add: 'Add to study plan',
    remove: 'Remove from study plan',
    deleteWord: 'Delete {{word}}',
    removed: 'Removed {{word}}',
    filter: 'Status',
    status: { all: 'All', new: 'New', learning: 'Learning', known: 'Known' },
    empty: 'Star words in the dictionary to build your plan.',
    noneWithStatus: 'No words have this status yet.',
    notInDictionary: 'No longer in the dictionary',
    loadFailed: 'This could not be loaded.',
    startQuiz: 'Start quiz',
    needsMoreWords: 'A quiz on your plan needs at least {{minimum}} words.',
    quizAllWords: 'Quiz on all words',
};

export const kn: typeof en = {
    title: 'ಕಲಿಕಾ ಯೋಜನೆ',
    add: 'ಕಲಿಕಾ ಯೋಜನೆಗೆ ಸೇರಿಸಿ',
    remove: 'ಕಲಿಕಾ ಯೋಜನೆಯಿಂದ ತೆಗೆಯಿರಿ',
    deleteWord: '{{word}} ಅಳಿಸಿ',
    removed: '{{word}} ತೆಗೆಯಲಾಗಿದೆ',
    filter: 'ಸ್ಥಿತಿ',
    status: { all: 'ಎಲ್ಲ', new: 'ಹೊಸದು', learning: 'ಕಲಿಕೆಯಲ್ಲಿ', known: 'ಗೊತ್ತು' },
    empty: 'ನಿಮ್ಮ ಯೋಜನೆ ರೂಪಿಸಲು ನಿಘಂಟಿನಲ್ಲಿ ಪದಗಳಿಗೆ ನಕ್ಷತ್ರ ಹಾಕಿ.',
    noneWithStatus: 'ಈ ಸ್ಥಿತಿಯಲ್ಲಿ ಇನ್ನೂ ಯಾವ ಪದವೂ ಇಲ್ಲ.',
    notInDictionary: 'ಈಗ ನಿಘಂಟಿನಲ್ಲಿ ಇಲ್ಲ',
    loadFailed: 'ಇದನ್ನು ತೆರೆಯಲು ಆಗಲಿಲ್ಲ.',
    startQuiz: 'ರಸಪ್ರಶ್ನೆ ಆರಂಭಿಸಿ',
    needsMoreWords: 'ನಿಮ್ಮ ಯೋಜನೆಯ ರಸಪ್ರಶ್ನೆಗೆ ಕನಿಷ್ಠ {{minimum}} ಪದಗಳು ಬೇಕು.',
    quizAllWords: 'ಎಲ್ಲ ಪದಗಳ ರಸಪ್ರಶ್ನೆ',
};
