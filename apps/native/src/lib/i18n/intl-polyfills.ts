// Browsers implement all of Intl. Hermes does not: see intl-polyfills.native.ts.
export {};
