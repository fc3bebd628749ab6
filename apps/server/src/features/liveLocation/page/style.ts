/** The colors are the app's tokens, as in LOOK.md. */
export const PAGE_STYLE = `
:root {
    color-scheme: light dark;
    --background: #F3F7F5; --surface: #FFFFFF; --border: #DCE5E1; --text: #0F1B17; --secondary: #55655F;
    --primary: #047857; --live: #C2410C; --danger: #C81E1E; --on-accent: #FFFFFF;
}
@media (prefers-color-scheme: dark) {
    :root {
        --background: #0A1210; --surface: #121D1A; --border: #24332E; --text: #F2F7F5; --secondary: #9DB0A9;
        --primary: #34D399; --live: #FB923C; --danger: #F87171; --on-accent: #0A1210;
    }
}
* { box-sizing: border-box; margin: 0; }
body {
    max-width: 560px; margin: auto; padding: 16px; background: var(--background); color: var(--text);
    font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
body, main, .card { display: grid; gap: 12px; grid-template-columns: minmax(0, 1fr); }
header { display: flex; justify-content: space-between; align-items: center; color: var(--primary); font-size: 1.125rem; }
h1 { font-size: 1.5rem; line-height: 1.2; font-weight: 800; letter-spacing: -0.02em; }
h1 + p { margin-top: 8px; }
h2 { font-size: 1rem; font-weight: 800; }
footer, .caption { color: var(--secondary); font-size: 0.875rem; }
footer, main > .caption { text-align: center; }
.badge {
    padding: 4px 12px; border-radius: 999px; background: var(--danger); color: var(--on-accent);
    font-size: 0.875rem; font-weight: 800;
}
.card, .map { border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.card { padding: 16px; }
.current { color: var(--primary); font-weight: 700; }
.current::before {
    content: ""; display: inline-block; width: 10px; height: 10px; margin-right: 8px; border-radius: 50%;
    background: currentColor;
}
#refresh-failure:not([hidden]) + main .current { display: none; }
.warning { padding: 12px 16px; border-radius: 12px; background: var(--live); color: var(--on-accent); }
.warning b { display: block; font-size: 1.25rem; }
.coordinates { font-size: 1.25rem; font-weight: 800; font-variant-numeric: tabular-nums; user-select: all; }
.buttons { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.button {
    display: grid; place-items: center; min-height: 48px; padding: 4px 8px; border-radius: 12px;
    background: var(--primary); color: var(--on-accent); font-weight: 700; text-align: center; text-decoration: none;
}
.button:active { opacity: 0.6; }
.button.outlined { grid-column: span 2; border: 1px solid var(--border); background: none; color: var(--primary); }
.button.call { min-height: 56px; background: var(--danger); font-size: 1.25rem; }
.map { display: block; width: 100%; }
.map path { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.map text { fill: var(--secondary); font-size: 12px; font-weight: 700; }
.map .grid { stroke: var(--border); }
.map .scale { stroke: var(--secondary); stroke-width: 2; }
.map .trail { stroke: var(--live); stroke-width: 4; }
.map .start { fill: var(--surface); stroke: var(--live); stroke-width: 3; }
.map .accuracy { fill: var(--danger); opacity: 0.18; }
.map .position { fill: var(--danger); stroke: var(--surface); stroke-width: 3; }
`;
