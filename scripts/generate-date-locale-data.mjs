// Write the part of FormatJS's locale data that lib/format/date.ts uses: Gregorian dates without a
// time or a time zone name. The complete data adds 1.1 MB to each Hermes bundle.
import { writeFileSync } from "node:fs";
import path from "node:path";

import { APP_DIRECTORY } from "./expo.mjs";

const LANGUAGES = ["en", "zh-Hans", "zh-Hant"];
const OUTPUT_PATH = path.join(APP_DIRECTORY, "src/lib/i18n/date-locale-data.json");
const TIME_FIELD_PATTERN = /[aBhHmsSvzO]/;

function trimLocaleData({ locale, data }) {
  const dateFormats = Object.entries(data.formats.gregory).filter(
    ([skeleton]) => !TIME_FIELD_PATTERN.test(skeleton),
  );
  const trimmedFields = {
    ca: ["gregory"],
    calendarData: undefined,
    formats: { gregory: Object.fromEntries(dateFormats) },
    intervalFormats: { intervalFormatFallback: data.intervalFormats.intervalFormatFallback },
    intervalFormatTemplates: undefined,
    timeZoneName: {},
  };
  return { locale, data: { ...data, ...trimmedFields } };
}

// Each locale-data module passes its data to this function.
const entries = [];
Intl.DateTimeFormat.__addLocaleData = (entry) => entries.push(trimLocaleData(entry));
for (const language of LANGUAGES)
  await import(`@formatjs/intl-datetimeformat/locale-data/${language}.js`);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries)}\n`);
