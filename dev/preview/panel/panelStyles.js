export const PANEL_STYLES = `
  .panel { display: grid; gap: 8px; }
  .panel h2 { margin: 8px 0 0; font-size: 11px; letter-spacing: 0.08em; text-transform: uppercase; }
  .panel .card { padding: 10px 12px; border-radius: 12px; background: light-dark(#f6efe4, #221d18); }
  .panel label { display: flex; align-items: center; gap: 8px; padding: 3px 0; }
  .panel summary { display: flex; align-items: center; gap: 8px; cursor: pointer; }
  .panel summary::before { content: '›'; width: 8px; }
  .panel details[open] summary::before { rotate: 90deg; }
  .panel summary span { flex: 1; font-weight: 600; }
  .panel p { margin: 8px 0; font-size: 12px; overflow-wrap: anywhere; }
  .panel p:empty { display: none; }
  .panel .actions { display: flex; flex-wrap: wrap; gap: 6px; }
  .panel button, .panel select { padding: 4px 10px; border: 1px solid #8886; border-radius: 999px; background: none; color: inherit; font: inherit; font-size: 12px; cursor: pointer; }
  .panel button:hover { background: #8882; }
  .panel select:has(option:not([value='normal']):checked) { border-color: currentColor; color: light-dark(#a3261a, #f2917f); }
  .panel input { accent-color: #8f4720; }
`;
