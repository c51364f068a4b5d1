import { Html, html, type HtmlValue } from "@/lib/documents/html";
import { PRINT_STYLES } from "@/lib/documents/print-styles";

const CLAPPER_STRIPE_COUNT = 16;

export type PrintDocument = {
  /** BCP 47 tag of the labels. It also selects the Chinese glyph forms. */
  language: string;
  /** The localized document type, such as "Call sheet". */
  kind: string;
  title: string;
  /** The bold line and the muted line opposite the title. */
  summary: HtmlValue;
  detail: HtmlValue;
  /** When the document was made. It ends the body, since iOS prints no running footer. */
  issueNote: string;
  /** Trusted CSS, added after the shared styles. */
  styles: string;
  body: HtmlValue;
};

function quoteCssString(text: string): string {
  const escapedText = text.replace(
    /[\p{Cc}"\\<>]/gu,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}

function createFooterStyles(text: string): string {
  const boxStyles = `
    margin-top: 12pt; padding-top: 7pt; border-top: 1px solid var(--rule); vertical-align: top;
    font: 9.5px var(--sans); color: var(--muted);`;
  return `@page {
    @bottom-left { content: ${quoteCssString(text)}; width: 90%; ${boxStyles} }
    @bottom-right { content: counter(page) " / " counter(pages); width: 10%; ${boxStyles} }
  }`;
}

/** Wrap `body` in the A4 page that every PDF shares. `sharePdf` embeds the fonts. */
export function renderPrintDocument(document: PrintDocument): string {
  const { language, kind, title, summary, detail, issueNote, body } = document;
  const footerStyles = createFooterStyles(`Takeboard · ${title} · ${kind}`);
  const styles = new Html(`<style>${PRINT_STYLES}${footerStyles}${document.styles}</style>`);
  const stripes = Array.from({ length: CLAPPER_STRIPE_COUNT }, () => html`<i></i>`);

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${kind}</title>
        ${styles}
      </head>
      <body>
        <div class="clapper">${stripes}</div>
        <header class="masthead">
          <div class="masthead-title">
            <p class="label">${kind}</p>
            <h1>${title}</h1>
          </div>
          <div class="masthead-summary">
            <strong>${summary}</strong>
            <p class="muted">${detail}</p>
          </div>
        </header>
        ${body}
        <p class="issue-note">${issueNote}</p>
      </body>
    </html>`.markup;
}

/** Add trusted `css` to a document from `renderPrintDocument`. */
export function appendStyles(documentHtml: string, css: string): string {
  return documentHtml.replace("</head>", () => `<style>${css}</style></head>`);
}
