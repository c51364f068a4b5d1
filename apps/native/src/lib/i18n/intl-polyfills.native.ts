// Each polyfill depends on the previous one, and its locale data must follow it.
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/zh.js";
import "@formatjs/intl-datetimeformat/polyfill.js";
import dateLocaleData from "./date-locale-data.json";

// The method is missing where the engine's own DateTimeFormat is complete.
const dateTimeFormat = Intl.DateTimeFormat as { __addLocaleData?: (...data: object[]) => void };

// `npm run dates:generate` writes this data. It has no time formats and no time zone but UTC:
// format through lib/format/date.ts, which reads the device's zone from Date.
dateTimeFormat.__addLocaleData?.(...dateLocaleData);
