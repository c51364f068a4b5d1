/** Phones embed the fonts at build time (see app.config.ts), so there is nothing to load. */
export function loadFonts(): void {}
