import { renderPrintDocument } from "@/lib/documents/print-document";

const DOCUMENT = {
  language: "en",
  kind: "Call sheet",
  title: "Night Ferry",
  summary: "",
  detail: "",
  issueNote: "",
  styles: "",
  body: "",
};

test("a title cannot close the style element of the running footer", () => {
  const markup = renderPrintDocument({ ...DOCUMENT, title: "</style><h2>Cut" });

  expect(markup.match(/<\/style>/g)).toHaveLength(1);
});

test("a title cannot end the CSS string of the running footer", () => {
  const markup = renderPrintDocument({ ...DOCUMENT, title: 'The "Pier"\\' });

  expect(markup).toContain('content: "Takeboard · The \\22 Pier\\22 \\5c  · Call sheet";');
});
