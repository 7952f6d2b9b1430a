// Compiles global.css with Tailwind, for NativeWind.

export default {
    plugins: { '@tailwindcss/postcss': {} },
};
