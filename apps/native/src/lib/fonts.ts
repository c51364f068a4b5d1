/** Phones embed the fonts at build time (see app.config.ts), so there is nothing to load. */
export async function loadFonts(): Promise<void> {}
