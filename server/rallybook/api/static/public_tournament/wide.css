/* A TV or a desktop: everything scales with the width and fits one screen, with the draw beside the courts. */

:root { --column-width: none; font-size: 1.2vw; }

body { height: 100vh; }
footer, #shortcuts:not(:empty) { display: none; }
.column { padding: 0 2rem; }

.hero { padding: 0.8rem 0; border-radius: 0 0 1.25rem 1.25rem; }
.hero .column { display: flex; align-items: center; gap: 1.5rem; }
.brand { order: 1; gap: 0.5rem; margin: 0; font-size: 1.125rem; }
.brand img { width: 2rem; height: 2rem; }
#heading { flex: 1; min-width: 0; }
h1 { overflow: hidden; font-size: 1.75rem; text-overflow: ellipsis; white-space: nowrap; }

main.column { display: grid; grid-template: 'draw live' auto 'draw fixtures' minmax(0, 1fr) / minmax(0, 1fr) auto; gap: 0; min-height: 0; padding-top: 1rem; }
main [data-refreshed] { overflow: auto; scrollbar-width: thin; scrollbar-color: var(--border) transparent; }
#live, #fixtures { width: 21rem; margin-left: 1.5rem; }
#live { grid-area: live; max-height: 55vh; margin-bottom: 1rem; }
#fixtures { grid-area: fixtures; padding-bottom: 1rem; }
#fixtures h2 { position: sticky; top: -1px; background: var(--page); }
/* A short list scrolls back to the next matches sooner. */
#fixtures .fixture:nth-child(n + 13), #fixtures .muted { display: none; }
#draw, #draw:has(.bracket) { grid-area: draw; margin: 0; padding-bottom: 1rem; scroll-padding: 0; }

/* With four or more courts in play, their scores take the whole width. */
main:has(#live .fixture:nth-child(4)) { grid-template-areas: 'live live' 'draw fixtures'; }
#live:has(.fixture:nth-child(4)) { width: auto; max-height: 36vh; margin-left: 0; }

/* Three rounds fill the width. In a larger bracket one wrapped name would heighten every slot. */
.bracket { grid-auto-columns: calc((100% - 2 * var(--gap)) / 3); width: 100%; min-height: 100%; padding: 0; }
.bracket:has(.round:nth-child(2):last-child) { grid-auto-columns: 1fr; }
:is(.bracket:has(.round:nth-child(4)), #live:has(.fixture:nth-child(4))) .name { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.slot { grid-template-columns: minmax(0, 1fr); }
.round { grid-template-columns: minmax(0, 1fr); }
.round h2 { position: sticky; top: -1px; z-index: 1; margin-right: calc(var(--gap) * -1); background: var(--page); }
.round:last-child h2 { margin-right: 0; }
.standings { font-size: 1.375rem; }
.standings:has(tr:nth-child(9)) { font-size: 1rem; line-height: 1.25; }
.standings thead th { position: sticky; top: -1px; border-radius: 0.875rem; background: var(--card); }
.entrants { columns: 18rem; font-size: 1.125rem; }
.standings :is(th, td) { padding: 0.5em 1.2rem; }
.card { padding: 1.25rem; }

@media (prefers-reduced-motion: no-preference) {
  main [data-refreshed] { scroll-behavior: smooth; }
}
