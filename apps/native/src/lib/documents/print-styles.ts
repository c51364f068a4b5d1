import { PAGE_MARGINS } from "@/lib/documents/page-layout";

const { top, right, bottom, left } = PAGE_MARGINS;

// Widths are fluid because WebKit and Chromium lay out an A4 page at different pixel widths.
export const PRINT_STYLES = `
  @page { size: A4; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }
  :root {
    --ink: #15171d; --muted: #585d68; --rule: #d3d5da; --fill: #f2f1ee; --accent: #b8430a;
    --draft: #585d68; --ready: #1560b0; --shot: #12713f; --dropped: #7443ad;
    --chinese-sans: "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei";
    --chinese-serif: "Songti SC", "Noto Serif CJK SC";
    --sans: "DM Sans", var(--chinese-sans), sans-serif;
    --display: "DM Serif Display", var(--chinese-serif), serif;
    --mono: "Geist Mono", var(--chinese-sans), monospace;
  }
  :root:lang(zh-Hant) {
    --chinese-sans: "PingFang TC", "Noto Sans CJK TC", "Microsoft JhengHei";
    --chinese-serif: "Songti TC", "Noto Serif CJK TC";
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font: 12px/1.4 var(--sans); color: var(--ink); overflow-wrap: anywhere;
    font-synthesis-style: none; font-variant-ligatures: none;
    -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
  }
  .clapper {
    height: 16px; border: 1.5px solid var(--ink); border-radius: 4px; overflow: hidden;
    white-space: nowrap; font-size: 0;
  }
  .clapper i {
    display: inline-block; width: 3.125%; height: 100%; margin-right: 3.125%;
    background: var(--ink); transform: skewX(-30deg);
  }
  .masthead { display: flex; align-items: flex-end; gap: 24px; margin: 16px 0 10px; }
  .masthead-title { flex: 1; min-width: 0; }
  .masthead-title .label { color: var(--accent); font-size: 10.5px; }
  .masthead-summary { max-width: 50%; padding-bottom: 3px; text-align: right; }
  .masthead-summary strong { display: block; font-size: 16px; line-height: 1.25; }
  h1 { font: 400 38px/1.1 var(--display); }
  h2 { margin: 22px 0 6px; font: 400 18px/1.25 var(--display); break-after: avoid; }
  strong { font-weight: 600; }
  .label, th {
    font-size: 9.5px; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase;
    color: var(--muted);
  }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th { padding: 6px 8px; border-bottom: 1.5px solid var(--ink); text-align: left; }
  td { padding: 7px 8px; border-bottom: 1px solid var(--rule); }
  .right { text-align: right; }
  .mono { font-family: var(--mono); }
  .muted { color: var(--muted); }
  .multiline { white-space: pre-wrap; }
  .icon {
    width: 1.15em; height: 1.15em; flex: none; vertical-align: -0.2em;
    fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
  }
  .frame { position: relative; overflow: hidden; border-radius: 4px; }
  .frame > * { position: absolute; width: 100%; height: 100%; object-fit: cover; }
  .issue-note { margin-top: 16px; font-size: 10px; color: var(--muted); text-align: right; }
`;
