import { html } from "@/lib/documents/html";

test("escapes interpolated text", () => {
  const text = `<b title="x">Tom & Jo's</b>`;

  expect(html`${text}`.markup).toBe("&lt;b title=&quot;x&quot;&gt;Tom &amp; Jo&#39;s&lt;/b&gt;");
});

test("escapes the values of nested templates once", () => {
  const items = ["a&b", "c"].map((text) => html`<i>${text}</i>`);

  expect(html`<b>${items}</b>`.markup).toBe("<b><i>a&amp;b</i><i>c</i></b>");
});

test("renders zero and omits false, null and undefined", () => {
  expect(html`${0}${false}${null}${undefined}`.markup).toBe("0");
});
