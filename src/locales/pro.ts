// Interface text: ads and the Pro upgrade. The Kannada is model-labelled.

export const en = {
    name: 'Pro',
    upgrade: 'Upgrade',
    benefit: 'No ads',
    buy: 'Buy',
    restore: 'Restore',
    restorePurchase: 'Restore purchase',
    adPlaceholder: 'Ad space',
    noPrice: 'The price could not be loaded.',
    failed: 'The payment service could not be reached.',
    notStored: 'Your purchase could not be saved on this device. It will be checked at the next launch.',
    state: { verifying: 'Verifying', active: 'Pro active' },
    about: {
        none: 'Pay once for Pro, and never see an ad in this app again.',
        verifying: 'Ads stay until the payment is confirmed. It is checked each time the app starts.',
        active: 'Thank you. This app shows you no ads.',
    },
    outcome: {
        none: 'There is no purchase to restore.',
        verifying: 'The payment is not confirmed yet.',
        active: 'You have Pro. Ads are off.',
    },
    test: {
        notice: 'This is a test purchase. It takes no money.',
        choose: 'How the test payment ends',
        outcome: { succeed: 'Succeeds', pending: 'Pending', cancel: 'Cancelled' },
        cancelled: 'The test payment was cancelled.',
    },
};

export const kn: typeof en = {
    name: 'ಪ್ರೊ',
    upgrade: 'ಅಪ್‌ಗ್ರೇಡ್',
    benefit: 'ಜಾಹೀರಾತುಗಳಿಲ್ಲ',
    buy: 'ಖರೀದಿಸಿ',
    restore: 'ಮರಳಿ ಪಡೆಯಿರಿ',
    restorePurchase: 'ಖರೀದಿಯನ್ನು ಮರಳಿ ಪಡೆಯಿರಿ',
    adPlaceholder: 'ಜಾಹೀರಾತಿನ ಜಾಗ',
    noPrice: 'ಬೆಲೆ ತಿಳಿಯಲು ಆಗಲಿಲ್ಲ.',
    failed: 'ಪಾವತಿ ಸೇವೆಯನ್ನು ಸಂಪರ್ಕಿಸಲು ಆಗಲಿಲ್ಲ.',
    notStored: 'ನಿಮ್ಮ ಖರೀದಿಯನ್ನು ಈ ಸಾಧನದಲ್ಲಿ ಉಳಿಸಲು ಆಗಲಿಲ್ಲ. ಮುಂದಿನ ಬಾರಿ ತೆರೆದಾಗ ಪರಿಶೀಲಿಸಲಾಗುತ್ತದೆ.',
    state: { verifying: 'ಪರಿಶೀಲಿಸಲಾಗುತ್ತಿದೆ', active: 'ಪ್ರೊ ಸಕ್ರಿಯವಾಗಿದೆ' },
    about: {
        none: 'ಪ್ರೊಗೆ ಒಮ್ಮೆ ಪಾವತಿಸಿದರೆ ಸಾಕು, ಮತ್ತೆಂದೂ ಜಾಹೀರಾತು ಕಾಣಿಸುವುದಿಲ್ಲ.',
        verifying: 'ಪಾವತಿ ಖಚಿತವಾಗುವವರೆಗೆ ಜಾಹೀರಾತುಗಳು ಇರುತ್ತವೆ. ಪ್ರತಿ ಬಾರಿ ತೆರೆದಾಗ ಪರಿಶೀಲಿಸಲಾಗುತ್ತದೆ.',
        active: 'ಧನ್ಯವಾದಗಳು. ನಿಮಗೆ ಜಾಹೀರಾತುಗಳು ಕಾಣಿಸುವುದಿಲ್ಲ.',
    },
    outcome: {
        none: 'ಮರಳಿ ಪಡೆಯಲು ಯಾವುದೇ ಖರೀದಿ ಇಲ್ಲ.',
        verifying: 'ಪಾವತಿ ಇನ್ನೂ ಖಚಿತವಾಗಿಲ್ಲ.',
        active: 'ನಿಮ್ಮ ಬಳಿ ಪ್ರೊ ಇದೆ. ಜಾಹೀರಾತುಗಳು ನಿಂತಿವೆ.',
    },
    test: {
        notice: 'ಇದು ಪರೀಕ್ಷಾರ್ಥ ಖರೀದಿ. ಹಣ ಕಡಿತವಾಗುವುದಿಲ್ಲ.',
        choose: 'ಪರೀಕ್ಷಾರ್ಥ ಪಾವತಿಯ ಫಲಿತಾಂಶ',
        outcome: { succeed: 'ಯಶಸ್ವಿ', pending: 'ಬಾಕಿ', cancel: 'ರದ್ದು' },
        cancelled: 'ಪರೀಕ್ಷಾರ್ಥ ಪಾವತಿ ರದ್ದಾಗಿದೆ.',
    },
};
