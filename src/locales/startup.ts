// Interface text for opening the databases, and for a crash. The Kannada is model-labelled.

export const en = {
    copying: 'Setting up the dictionary…',
    failure: {
        'other-tab': {
            title: 'Already open in another tab',
            text: 'The dictionary works in one tab at a time. Close the other tab, then retry.',
        },
        'insecure-page': {
            title: 'This address cannot store data',
            text: 'Open the dictionary at an https address, or at localhost.',
        },
        'newer-format': {
            title: 'Update the app',
            text: 'Your words and notes were saved by a newer version. They are unchanged, and will open once you update.',
        },
        damaged: {
            title: 'Your saved data is damaged',
            text: 'The file that holds your words and notes could not be read. It has been left as it is. Uninstalling the app would delete it.',
        },
        dictionary: {
            title: 'The dictionary could not be set up',
            text: 'It needs {{megabytes}} MB of free space and, in a browser, a connection. Your words and notes are safe.',
        },
        unknown: {
            title: 'The app could not open its storage',
            text: 'Check that the device has free space, then retry. Nothing has been deleted.',
        },
    },
};

export const kn: typeof en = {
    copying: 'ನಿಘಂಟನ್ನು ಸಿದ್ಧಪಡಿಸಲಾಗುತ್ತಿದೆ…',
    failure: {
        'other-tab': {
            title: 'ಇನ್ನೊಂದು ಟ್ಯಾಬ್‌ನಲ್ಲಿ ಈಗಾಗಲೇ ತೆರೆದಿದೆ',
            text: 'ನಿಘಂಟು ಒಮ್ಮೆಗೆ ಒಂದೇ ಟ್ಯಾಬ್‌ನಲ್ಲಿ ಕೆಲಸ ಮಾಡುತ್ತದೆ. ಇನ್ನೊಂದು ಟ್ಯಾಬ್ ಮುಚ್ಚಿ, ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
        },
        'insecure-page': {
            title: 'ಈ ವಿಳಾಸದಲ್ಲಿ ಮಾಹಿತಿ ಉಳಿಸಲು ಆಗುವುದಿಲ್ಲ',
            text: 'ನಿಘಂಟನ್ನು https ವಿಳಾಸದಲ್ಲಿ ಅಥವಾ localhost ನಲ್ಲಿ ತೆರೆಯಿರಿ.',
        },
        'newer-format': {
            title: 'ಆ್ಯಪ್ ನವೀಕರಿಸಿ',
            text: 'ನಿಮ್ಮ ಪದಗಳು ಮತ್ತು ಟಿಪ್ಪಣಿಗಳನ್ನು ಹೊಸ ಆವೃತ್ತಿಯಲ್ಲಿ ಉಳಿಸಲಾಗಿದೆ. ಅವು ಬದಲಾಗಿಲ್ಲ; ನವೀಕರಿಸಿದ ನಂತರ ತೆರೆಯುತ್ತವೆ.',
        },
        damaged: {
            title: 'ನೀವು ಉಳಿಸಿದ ಮಾಹಿತಿ ಹಾಳಾಗಿದೆ',
            text: 'ನಿಮ್ಮ ಪದಗಳು ಮತ್ತು ಟಿಪ್ಪಣಿಗಳಿರುವ ಕಡತವನ್ನು ಓದಲು ಆಗಲಿಲ್ಲ. ಅದನ್ನು ಇದ್ದಂತೆಯೇ ಬಿಡಲಾಗಿದೆ. ಆ್ಯಪ್ ತೆಗೆದುಹಾಕಿದರೆ ಅದು ಅಳಿಸಿಹೋಗುತ್ತದೆ.',
        },
        dictionary: {
            title: 'ನಿಘಂಟನ್ನು ಸಿದ್ಧಪಡಿಸಲು ಆಗಲಿಲ್ಲ',
            text: 'ಇದಕ್ಕೆ {{megabytes}} MB ಖಾಲಿ ಜಾಗ ಬೇಕು; ಬ್ರೌಸರ್‌ನಲ್ಲಿ ಇಂಟರ್ನೆಟ್ ಕೂಡ ಬೇಕು. ನಿಮ್ಮ ಪದಗಳು ಮತ್ತು ಟಿಪ್ಪಣಿಗಳು ಸುರಕ್ಷಿತವಾಗಿವೆ.',
        },
        unknown: {
            title: 'ಆ್ಯಪ್‌ನ ಸಂಗ್ರಹವನ್ನು ತೆರೆಯಲು ಆಗಲಿಲ್ಲ',
            text: 'ಸಾಧನದಲ್ಲಿ ಜಾಗವಿದೆಯೇ ಎಂದು ನೋಡಿ, ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ. ಯಾವುದನ್ನೂ ಅಳಿಸಲಾಗಿಲ್ಲ.',
        },
    },
};
