const getFontPath = (filePath: string): string =>
  require.resolve(`@expo-google-fonts/${filePath}.ttf`);

// iOS reads each family name from its files, and Android takes it from here.
const FONT_FAMILIES = [
  {
    fontFamily: "DM Sans",
    fontDefinitions: [
      { weight: 400, path: getFontPath("dm-sans/400Regular/DMSans_400Regular") },
      {
        weight: 400,
        style: "italic",
        path: getFontPath("dm-sans/400Regular_Italic/DMSans_400Regular_Italic"),
      },
      { weight: 500, path: getFontPath("dm-sans/500Medium/DMSans_500Medium") },
      { weight: 600, path: getFontPath("dm-sans/600SemiBold/DMSans_600SemiBold") },
    ],
  },
  {
    fontFamily: "DM Serif Display",
    fontDefinitions: [
      { weight: 400, path: getFontPath("dm-serif-display/400Regular/DMSerifDisplay_400Regular") },
    ],
  },
  {
    fontFamily: "Geist Mono",
    fontDefinitions: [
      { weight: 400, path: getFontPath("geist-mono/400Regular/GeistMono_400Regular") },
      { weight: 600, path: getFontPath("geist-mono/600SemiBold/GeistMono_600SemiBold") },
    ],
  },
];

export const FONT_PLUGIN_OPTIONS = {
  android: { fonts: FONT_FAMILIES },
  ios: { fonts: FONT_FAMILIES.flatMap((family) => family.fontDefinitions.map(({ path }) => path)) },
};
