:root {
  --column-width: 680px;
  --page: #f6f8f6;
  --card: #ffffff;
  --border: #e2e8e4;
  --tint: #e3f3e8;
  --text: #0f1a14;
  --muted: #55655c;
  --primary: #0a7a44;
  --primary-text: #075e36;
  --accent: #d7f24b;
  --danger: #b3172f;
  --danger-text: #b3172f;
  --warning-tint: #fef1cf;
  --warning-text: #7a4300;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #08140e;
    --card: #1a2a21;
    --border: #2b3f33;
    --tint: #173b28;
    --text: #eef5f0;
    --muted: #a5b7ac;
    --primary-text: #6fd99c;
    --danger-text: #ff9aa7;
    --warning-tint: #3b2c0a;
    --warning-text: #f7d488;
  }
}

* { box-sizing: border-box; }

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.55 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1, h2, h3, p, ul { margin: 0; }
h1 { font-size: min(1.875rem, 10vw); line-height: 1.2; }
h2 { font-size: 1.125rem; line-height: 1.3; }
ul { display: grid; gap: 8px; padding-left: 1.25em; }
li::marker, a { color: var(--primary-text); }

.column { width: 100%; max-width: var(--column-width); margin: 0 auto; padding: 0 16px; }
main.column { display: flex; flex: 1; flex-direction: column; gap: 12px; padding-top: 16px; }

.hero { padding: 20px 0 28px; border-radius: 0 0 24px 24px; background: linear-gradient(135deg, #05301d, #0a7a44); color: #ffffff; }
.hero .column { display: grid; gap: 8px; }
.brand { display: flex; align-items: center; gap: 10px; margin-bottom: 16px; font-size: 18px; font-weight: 700; }
.overline { color: var(--accent); font-size: 0.75rem; font-weight: 600; letter-spacing: 1px; text-transform: uppercase; }

.card { display: grid; gap: 12px; padding: 20px; border: 1px solid var(--border); border-radius: 14px; background: var(--card); }
.muted { color: var(--muted); font-size: 0.875rem; }
.notice { padding: 12px 16px; border-radius: 12px; background: var(--warning-tint); color: var(--warning-text); font-size: 0.875rem; }
.error { color: var(--danger-text); font-size: 0.875rem; font-weight: 600; }

label { font-size: 0.875rem; font-weight: 600; }
input { width: 100%; min-height: 48px; padding: 0 14px; border: 1px solid var(--muted); border-radius: 12px; background: var(--card); color: inherit; font: inherit; }
input::placeholder { color: var(--muted); }
input[aria-invalid='true'] { border: 2px solid var(--danger-text); }
:focus-visible { outline: 2px solid var(--primary-text); outline-offset: 2px; }

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.8; }
.button.secondary { background: var(--tint); color: var(--primary-text); }
.button.danger { background: var(--danger); }

footer nav { display: flex; flex-wrap: wrap; justify-content: center; padding: 16px 0; }
footer a { padding: 13px 0.5em; color: var(--muted); font-size: 0.875rem; text-decoration: none; }

/* In a media query, em is the browser's text size: this is a phone with large text. */
@media (max-width: 15em) {
  body { line-height: 1.35; hyphens: auto; }
  h2 { font-size: 1rem; }
  .card { padding: 14px; }
  .button { padding-inline: 8px; font-size: min(1rem, 7vw); }
}
