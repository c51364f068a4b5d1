export const CALL_SHEET_STYLES = `
  .overview { display: flex; border: 1.5px solid var(--ink); border-radius: 8px; }
  .general-call {
    display: flex; flex-direction: column; justify-content: center; gap: 4px; flex: none;
    width: 29%; padding: 12px 0 12px 16px; border-right: 1px solid var(--rule);
  }
  .general-call strong { font-size: 50px; line-height: 1.25; white-space: nowrap; }
  .details { flex: 1; min-width: 0; }
  .location { padding: 11px 15px 10px; border-bottom: 1px solid var(--rule); }
  .location div { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; }
  .location strong { font-size: 16px; }
  .location .mono { flex: none; }
  .facts { display: flex; }
  .fact { flex: auto; padding: 11px 12px 10px 15px; }
  .fact + .fact { border-left: 1px solid var(--rule); }
  .fact strong { display: flex; gap: 6px; margin-top: 3px; font-size: 13px; }
  .fact .mono, .fact .label { white-space: nowrap; }
  .fact .icon { margin-top: 2px; }
  .scene-number {
    display: inline-block; min-width: 22px; margin-right: 6px; padding: 3px 5px; border-radius: 5px;
    background: var(--ink); color: white; font-weight: 600; text-align: center;
  }
  .call-time { font-size: 13.5px; font-weight: 600; line-height: 1.2; }
  .notes { padding: 10px 14px; border-radius: 6px; background: var(--fill); line-height: 1.55; }
  .shots { margin-right: -6px; }
  .shots figure {
    display: inline-block; width: calc(100% / 7); padding: 0 6px 8px 0; vertical-align: top;
    break-inside: avoid;
  }
  .shots figcaption { margin-top: 4px; font-size: 9px; }
`;
