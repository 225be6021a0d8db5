import { BRAND, DARK, LIGHT, ON_BRAND, type Palette } from '../../../constants/palette';

const variablesOf = (palette: Palette) =>
  Object.entries(palette)
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join(' ');

export const STYLE = `
:root { color-scheme: light dark; ${variablesOf(LIGHT)} }
@media (prefers-color-scheme: dark) { :root { ${variablesOf(DARK)} } }
* { box-sizing: border-box; }
body { margin: 0; min-height: 100vh; background: var(--page); color: var(--text);
  font: 1rem/1.4 system-ui, sans-serif; }
body.dropping::after { content: 'Drop to upload to this folder'; position: fixed; inset: 12px;
  display: grid; place-items: center; pointer-events: none; font-size: 1.25rem;
  border: 2px dashed ${BRAND}; border-radius: 20px; background: var(--selected); opacity: 0.96; }
header { background: var(--panel); border-bottom: 1px solid var(--line); }
header > div, main { max-width: 60rem; margin: 0 auto; }
header > div { display: flex; align-items: center; gap: 16px; padding: 10px 16px; }
h1 { flex: 1; margin: 0; font-size: 1.25rem; font-weight: 500; }
svg { flex: none; width: 28px; height: 28px; color: ${BRAND}; fill: none; stroke: currentColor;
  stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
button { display: flex; align-items: center; gap: 8px; min-height: 44px; padding: 0 20px 0 16px;
  border: 0; border-radius: 22px; background: ${BRAND}; color: ${ON_BRAND}; font: inherit;
  font-weight: 600; cursor: pointer; }
button:hover, button:active { filter: brightness(1.08); }
button svg { width: 20px; height: 20px; color: inherit; }
:focus-visible { outline: 2px solid var(--text); outline-offset: -2px; }
nav { display: flex; flex-wrap: wrap; align-items: center; padding: 4px 8px; color: var(--quietText); }
nav a, nav b { min-width: 44px; padding: 11px 8px; overflow-wrap: anywhere; }
nav a { color: var(--brandText); text-decoration: none; }
nav a:hover { text-decoration: underline; }
nav b { color: var(--text); font-weight: 600; }
ul { margin: 0; padding: 0; list-style: none; }
#files li { content-visibility: auto; contain-intrinsic-size: auto 64px;
  border-top: 1px solid var(--line); }
#files a { display: grid; grid-template-columns: 28px auto 1fr; gap: 0 16px; align-content: center;
  align-items: center; min-height: 64px; padding: 8px 16px; color: inherit; text-decoration: none; }
#files a:hover, #files a:active { background: var(--selected); }
#files svg { grid-row: span 2; }
#files bdi { grid-column: span 2; justify-self: start; overflow-wrap: anywhere; white-space: pre-wrap; }
small { color: var(--quietText); font-size: 0.875rem; font-variant-numeric: tabular-nums; }
p { margin: 0; padding: 24px 16px; color: var(--quietText); text-align: center; font-size: 0.875rem; }
#uploads { max-height: 40vh; margin: 0 16px 12px; padding: 6px 16px; overflow: auto;
  border-radius: 12px; background: var(--panel); }
#uploads:empty { display: none; }
#uploads li { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline;
  gap: 2px 16px; padding: 6px 0; overflow-wrap: anywhere; }
#uploads .saved { color: var(--success); }
#uploads .failed { color: var(--error); }
progress { appearance: none; width: 100%; height: 6px; margin: 4px 0; overflow: hidden; border: 0;
  border-radius: 3px; background: var(--line); }
::-webkit-progress-bar { background: none; }
::-webkit-progress-value { background: ${BRAND}; }
::-moz-progress-bar { background: ${BRAND}; }
@media (min-width: 720px) {
  #files a { grid-template-columns: 28px 1fr 6rem 9rem; min-height: 52px; }
  #files svg, #files bdi { grid-area: auto; }
  #files small { text-align: right; }
}
`;
