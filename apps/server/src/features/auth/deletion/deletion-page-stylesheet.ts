/** The app's design tokens and components, in CSS. */
export const DELETION_PAGE_STYLESHEET = `
  @font-face { font-family: Barlow; font-weight: 500; font-display: swap; src: url(fonts/barlow-medium.ttf); }
  @font-face { font-family: Barlow; font-weight: 700; font-display: swap; src: url(fonts/barlow-bold.ttf); }
  :root { color-scheme: light dark; --background: #f2f0ea; --surface: #fff; --surface-muted: #e6e3da; --panel: #14181d;
    --on-panel: #f6f4ee; --text: #14181d; --text-secondary: #55554f; --border: #878275;
    --danger: #b01e17; --danger-muted: #fde5e1; --warning: #8f4300; --warning-muted: #ffe9d0;
    --success: #12653a; --success-muted: #ddf1e2; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0e1114; --surface: #1a1e23; --surface-muted: #2a2f36; --panel: #242930;
      --text: #f6f4ee; --text-secondary: #b4b6b5; --border: #7b818a;
      --danger: #ff988e; --danger-muted: #451d1a; --warning: #ffb36b; --warning-muted: #3e2810;
      --success: #72db9c; --success-muted: #153624; }
  }

  * { box-sizing: border-box; margin: 0; }
  body { background: var(--background); color: var(--text); font: 500 1.0625rem/1.4 Barlow, system-ui, sans-serif; }
  svg { flex: none; }
  :focus-visible { outline: 2px solid; outline-offset: 2px; }
  header, main { padding-inline: max(16px, 50% - 14rem); }
  header { display: flex; flex-wrap: wrap; align-items: center; gap: 0 12px; padding-block: 12px;
    background: var(--panel); color: var(--on-panel); }
  header svg { width: 44px; height: 44px; }
  header strong { flex: auto; font-size: min(1.1875rem, 22px); }
  header a { padding: 12px 0; font-size: min(1.0625rem, 22px); color: inherit; text-underline-offset: 4px; }
  main, form { display: flex; flex-direction: column; gap: 8px; }
  main { padding-block: 24px; container-type: inline-size; }
  main > p { color: var(--text-secondary); }
  h1 { margin-bottom: 8px; font-size: min(2rem, 42px); line-height: 1.125; }
  form { margin-block: 8px; }

  .icon { width: 22px; height: 22px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round;
    stroke-linejoin: round; }
  .notice { display: flex; align-items: center; gap: 12px; padding: 12px 16px; border-radius: 12px;
    background: var(--surface); font-size: 0.9375rem; line-height: 1.33; }
  .notice strong { display: block; font-size: 1.0625rem; }
  @container (max-width: 16rem) { .notice .icon { display: none; } }
  .warning { background: var(--warning-muted); color: var(--warning); }
  .danger { background: var(--danger-muted); color: var(--danger); }
  .success { background: var(--success-muted); color: var(--success); }

  .field { display: grid; align-content: center; min-height: 60px; padding: 8px 12px; border: 1px solid var(--border);
    border-radius: 12px; background: var(--surface); color: var(--text-secondary); font-size: 0.8125rem; cursor: text; }
  .field:focus-within { outline: 2px solid var(--text); outline-offset: -2px; }
  .field input { width: 100%; padding: 0; border: 0; outline: 0; background: none; color: var(--text); font: inherit;
    font-size: 1.0625rem; }
  .checkbox { display: flex; align-items: center; gap: 12px; min-height: 52px; cursor: pointer; }
  .checkbox input { appearance: none; display: grid; flex: none; place-content: center; width: 28px; height: 28px;
    border: 2px solid var(--border); border-radius: 8px; background: var(--surface); cursor: inherit; }
  .checkbox input:checked { border-color: var(--text); background: var(--text); }
  .checkbox input:checked::after { content: ''; width: 5px; height: 11px; border: solid var(--surface);
    border-width: 0 3px 3px 0; transform: translateY(-1px) rotate(45deg); }
  button { min-height: 60px; padding: 4px 14px; border: 0; border-radius: 16px; background: var(--surface-muted);
    color: var(--danger); font: inherit; font-size: 1.1875rem; font-weight: 700; cursor: pointer; }
  button:active { opacity: 0.8; transform: scale(0.98); }
`;
