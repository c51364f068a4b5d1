import { execFileSync } from "node:child_process";

import type { Page } from "@playwright/test";

/** Print the document that the app handed to the browser, and return the PDF with each page's text. */
export async function readPrintedPdf(page: Page): Promise<{ pdf: Buffer; pageTexts: string[] }> {
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  const printPage = await page.context().newPage();
  await printPage.setContent(html!);
  await printPage.evaluate(() => document.fonts.ready);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  const text = execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8" });
  return { pdf, pageTexts: text.split("\f").slice(0, -1) };
}
