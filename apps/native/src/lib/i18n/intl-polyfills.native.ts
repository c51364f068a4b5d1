// Each polyfill depends on the previous one, and its locale data must follow it.
// The time zone data (340 KB) is omitted, so DateTimeFormat knows only UTC: format through
// lib/format/date.ts, which reads the device's zone from Date.
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/zh.js";
import "@formatjs/intl-datetimeformat/polyfill.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/locale-data/zh-Hans.js";
import "@formatjs/intl-datetimeformat/locale-data/zh-Hant.js";
