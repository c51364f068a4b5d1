/** Only a browser has a document head: see share-page-head.web.tsx. */
export function SharePageHead(): null {
  return null;
}
