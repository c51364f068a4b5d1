import { execFileSync } from "node:child_process";

import { type Page, test } from "@playwright/test";

/**
 * Render the document that the app last sent to the print dialog as a PDF, and return the text of
 * each page. The file is kept in the test's output directory.
 */
export async function readPrintedPdf(page: Page): Promise<string[]> {
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  const pdfPath = test.info().outputPath("printed.pdf");
  const printUrl = new URL("/printed-document", page.url()).href;

  // The fonts load only from the app's origin.
  const printPage = await page.context().newPage();
  await printPage.route(printUrl, (route) =>
    route.fulfill({ contentType: "text/html", body: html }),
  );
  await printPage.goto(printUrl);
  await printPage.evaluate(() =>
    Promise.all(Array.from(document.fonts, (font) => font.load())).then(() => {}),
  );
  await printPage.pdf({ path: pdfPath, preferCSSPageSize: true });
  await printPage.close();

  const text = execFileSync("pdftotext", ["-layout", pdfPath, "-"], { encoding: "utf8" });
  return text.replace(/ +/g, " ").split("\f").slice(0, -1);
}
