:root { --column-width: 1000px; --connector: color-mix(in srgb, var(--muted) 45%, transparent); }

.seed, .score, td { font-variant-numeric: tabular-nums; }
main.column { gap: 1.25rem; }
h1 { font-size: min(1.5rem, 9vw); }
.hero { padding-bottom: 1.25rem; }
.brand { margin-bottom: 0.25rem; }
section > h2 { margin-bottom: 0.6rem; }
.muted { margin-top: 0.6rem; }
[data-refreshed]:empty { display: none; }

#connection { display: flex; align-items: center; gap: 0.5rem; font-size: 0.875rem; }
#connection::before { width: 0.5rem; height: 0.5rem; border-radius: 50%; background: var(--accent); content: ''; }
#connection.offline { justify-self: start; padding: 0 0.75rem; border-radius: 1rem; background: var(--warning-tint); color: var(--warning-text); font-weight: 600; }
#connection.offline::before { background: currentcolor; }
.when-offline, .offline .when-online { display: none; }
.offline .when-offline { display: inline; }

#shortcuts:not(:empty) { display: flex; flex-wrap: wrap; gap: 8px; }
#shortcuts a { flex: 1; padding: 0 12px; border-radius: 1.5rem; background: var(--tint); font-size: 0.875rem; font-weight: 600; line-height: max(48px, 2em); text-align: center; text-decoration: none; white-space: nowrap; }
#shortcuts a:active { opacity: 0.8; }

.champion { display: grid; padding: 1.25rem; border-radius: 1.25rem; background: var(--accent); color: #10240f; font-size: 1.75rem; font-weight: 700; line-height: 1.25; }
.champion .overline { color: inherit; }
.entrants { display: block; padding: 0; columns: 12rem; list-style: none; }
.entrants li { padding: 0.35rem 0; border-top: 1px solid var(--border); break-inside: avoid; }

/* Fixture cards */

#fixtures section + section { margin-top: 1.25rem; }
.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr)); gap: 0.5rem; }
.fixture { min-width: 0; padding: 0.5rem 0.75rem; border: 1px solid var(--border); border-radius: 0.875rem; background: var(--card); }
.fixture header { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 0.5rem; color: var(--muted); font-size: 0.75rem; }
.fixture header b { color: var(--warning-text); }
.fixture.bye { border: 1px dashed var(--connector); background: none; }
.fixture.live { --text: #ffffff; --muted: #cfe6d8; border-color: transparent; background: linear-gradient(135deg, #05301d, #08693b) border-box; color: var(--text); }
.fixture.live header b { color: var(--accent); letter-spacing: 0.06em; text-transform: uppercase; }
.fixture.live header b::before { content: '● '; }
.fixture.live .score:last-child { color: var(--accent); }

.side { display: flex; align-items: center; gap: 0.3em; padding: 0.15em 0; line-height: 1.25; }
.side + .side { border-top: 1px solid color-mix(in srgb, var(--muted) 20%, transparent); }
.seed { flex: none; width: 1.5em; color: var(--muted); font-size: 0.75em; }
.name { flex: 1; min-width: 0; }
.winner, .ahead { font-weight: 700; }
.unknown, .finished .side:not(.winner), .score:not(.ahead) { color: var(--muted); }
.tick { flex: none; width: 0.35em; height: 0.7em; margin: 0 0.25em 0.15em; border: solid var(--primary-text); border-width: 0 0.14em 0.14em 0; rotate: 45deg; }
.score { flex: none; min-width: 1.4em; text-align: center; white-space: nowrap; }
.score sup { font-size: 0.6em; line-height: 0; }
#live .side { font-weight: 600; }
#live .score:last-child { font-size: 1.5em; line-height: 1; }
#live .points { min-width: 1.6em; }

/* Bracket */

#draw:has(.bracket) { margin: 0 -16px; overflow-x: auto; scroll-padding: 16px; scroll-snap-type: x proximity; }
.bracket { --gap: 1.5rem; display: grid; grid-auto-columns: minmax(min(19rem, 82vw), 1fr); grid-auto-flow: column; gap: var(--gap); width: min-content; min-width: 100%; padding: 0 16px; font-size: 0.9375rem; }
.round { display: grid; grid-template-rows: auto; grid-auto-rows: 1fr; scroll-snap-align: start; }
.round h2 { padding-bottom: 0.35rem; }
.slot { position: relative; display: grid; align-items: center; padding: 0.25rem 0; }
.slot::before, .slot::after { position: absolute; width: calc(var(--gap) / 2); border: 0 solid var(--connector); }
.round:not(:first-child) .slot::before { top: 50%; right: 100%; border-top-width: 2px; content: ''; }
.round:not(:last-child) .slot::after { left: 100%; height: 50%; border-right-width: 2px; content: ''; }
.slot:nth-of-type(odd)::after { top: 50%; border-top-width: 2px; border-top-right-radius: 0.5rem; }
.slot:nth-of-type(even)::after { top: 0; border-bottom-width: 2px; border-bottom-right-radius: 0.5rem; }

/* Standings */

.standings { width: 100%; border: 1px solid var(--border); border-radius: 0.875rem; border-spacing: 0; background: var(--card); }
.standings :is(th, td) { width: 1%; padding: 0.65em 0.55em; color: var(--muted); text-align: center; white-space: nowrap; }
.standings thead th { font-size: 0.75rem; font-weight: 600; }
.standings tbody :is(th, td) { border-top: 1px solid var(--border); }
.standings th:nth-child(2) { width: auto; line-height: 1.25; text-align: left; white-space: normal; }
.standings tbody :is(th, .wins) { color: var(--text); font-weight: 600; }
.standings small { display: block; color: var(--muted); font-weight: 400; }

@media (max-width: 480px) {
  .standings { font-size: 0.875rem; }
  .standings :is(th, td) { padding-inline: 0.45em; }
  .standings .detail + .detail { display: none; }
}

/* A phone with large text: scores go below their name, and the standings keep only wins and losses. */
@media (max-width: 15em) {
  main.column { gap: 20px; }
  .champion { padding: 16px; font-size: 1.125rem; }
  .fixture { padding: 8px 12px; border-radius: 14px; }
  .bracket { --gap: 24px; }
  .round { grid-auto-rows: auto; align-content: start; }
  .round .slot::before, .round .slot::after { display: none; }
  .side { flex-wrap: wrap; justify-content: flex-end; row-gap: 0; font-size: 0.75rem; }
  .name { min-width: calc(100% - 1.5em); }
  .standings { border-radius: 14px; font-size: min(0.75rem, 5.5vw); }
  .standings :is(th, td) { padding-inline: 0.25em; }
  .standings thead th { font-size: 0.5rem; }
  .standings .detail { display: none; }
}
