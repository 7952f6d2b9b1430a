// Draws the app's icon, Android icon, splash image and favicon into assets/: ಅ and A on an open book.

import path from 'node:path';

import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { PALETTES } from '@/styles/palette';

const ASSETS = path.join(__dirname, '..', 'assets');
const SIDE = 1024;
const { brand, fill, onfill, tint } = PALETTES.light;

const BOOK = `
    <path fill="${onfill}" d="M500 322C420 262 290 250 176 276Q152 282 152 308V700Q152 730 182 724C296 702 420 714 500 772Z"/>
    <path fill="${tint}" d="M524 322C604 262 734 250 848 276Q872 282 872 308V700Q872 730 842 724C728 702 604 714 524 772Z"/>`;

const LETTERS = [
    {
        text: 'ಅ',
        family: 'Noto Sans Kannada',
        file: 'noto-sans-kannada/700Bold/NotoSansKannada_700Bold.ttf',
        width: 250,
        centre: 326,
    },
    {
        text: 'A',
        family: 'Noto Sans',
        file: 'noto-sans/700Bold/NotoSans_700Bold.ttf',
        width: 204,
        centre: 698,
    },
];

function svg(shapes: string): Buffer {
    return Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${shapes}</svg>`,
    );
}

function ground(radius: number): string {
    return `
        <linearGradient id="sky" x2="0" y2="1">
            <stop stop-color="${brand}"/><stop offset="1" stop-color="${fill}"/>
        </linearGradient>
        <rect width="${SIDE}" height="${SIDE}" rx="${radius}" fill="url(#sky)"/>`;
}

async function drawLetter({
    text,
    family,
    file,
    width,
    centre,
}: (typeof LETTERS)[number]): Promise<OverlayOptions> {
    const { data, info } = await sharp({
        text: {
            text: `<span foreground="${fill}">${text}</span>`,
            font: `${family} Bold 600`,
            fontfile: require.resolve(`@expo-google-fonts/${file}`),
            rgba: true,
        },
    })
        .resize({ width })
        .png()
        .toBuffer({ resolveWithObject: true });
    return { input: data, left: centre - width / 2, top: Math.round((SIDE - info.height) / 2) - 14 };
}

async function draw(background: string): Promise<Sharp> {
    const letters = await Promise.all(LETTERS.map(drawLetter));
    return sharp(
        await sharp(svg(background + BOOK))
            .composite(letters)
            .png()
            .toBuffer(),
    );
}

async function main(): Promise<void> {
    // Android may crop its icon to the middle 61%, as a circle.
    const margin = 164;
    const images = {
        // The App Store refuses an icon with an alpha channel.
        icon: (await draw(ground(0))).removeAlpha(),
        'adaptive-icon': (await draw('')).resize(SIDE - 2 * margin).extend({
            top: margin,
            right: margin,
            bottom: margin,
            left: margin,
            background: 'transparent',
        }),
        'splash-icon': (await draw(ground(230))).resize(512),
        favicon: (await draw(ground(230))).resize(64),
    };
    for (const [name, image] of Object.entries(images)) {
        await image.toFile(path.join(ASSETS, `${name}.png`));
        console.log(`Drew assets/${name}.png`);
    }
}

void main();
