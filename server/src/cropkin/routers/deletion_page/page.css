:root {
  color-scheme: light dark;
  --primary: #1f7a1f;
  --tint: #e4f3e1;
  --page: #f8fbf8;
  --card: #ffffff;
  --border: #e1efdd;
  --text: #1c3d1c;
  --secondary: #4a5c4a;
  --danger: #b3261e;
  --danger-tint: #fdecea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #7fd07a;
    --tint: #1e3820;
    --page: #0f1710;
    --card: #18231a;
    --border: #28382a;
    --text: #e8f2e6;
    --secondary: #bbcbb9;
    --danger: #ffb4ab;
    --danger-tint: #3d1f1c;
  }
}

* { box-sizing: border-box; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

body {
  max-width: 32rem;
  margin: 0 auto;
  padding: clamp(1rem, 5vh, 4rem) 1rem;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header { display: flex; align-items: center; gap: 0.75rem; min-height: 2.75rem; }
header strong { flex: 1; font-size: 1.375rem; }
main { margin: 1.25rem 0; padding: 1.5rem; border: 1px solid var(--border); border-radius: 1.25rem; background: var(--card); }
footer { color: var(--secondary); font-size: 0.875rem; text-align: center; }

h1 { margin: 0 0 0.5rem; font-size: 1.5rem; line-height: 1.25; }
p { margin: 0; color: var(--secondary); }
a { color: var(--primary); }
ul { margin: 1rem 0 0; padding: 1rem 1rem 1rem 2rem; border-radius: 0.875rem; background: var(--tint); font-size: 0.9375rem; }
li + li { margin-top: 0.5rem; }
li::marker { color: var(--primary); }

form { display: grid; gap: 0.5rem; margin-top: 1.25rem; }
label { font-weight: 600; }
input, button { font: inherit; }
input { width: 100%; min-height: 3.25rem; padding: 0 1rem; border: 1px solid var(--secondary); border-radius: 0.875rem; background: var(--card); color: inherit; }
input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
#code { font-size: 1.5rem; font-weight: 600; letter-spacing: 0.3em; text-align: center; }
#error { color: var(--danger); font-size: 0.9375rem; }
.warning { margin-top: 0.5rem; padding: 0.75rem 1rem; border-radius: 0.875rem; background: var(--danger-tint); color: var(--danger); font-size: 0.9375rem; }

.button, .link { display: grid; place-items: center; border: 0; font-weight: 600; cursor: pointer; }
.button { min-height: 3.25rem; margin-top: 0.5rem; border-radius: 0.875rem; background: var(--primary); color: var(--card); }
.destructive { background: var(--danger); }
.link { min-height: 2.75rem; background: none; color: var(--primary); text-decoration: none; }
.button:hover, .link:hover { opacity: 0.9; }
.button:active, .link:active { opacity: 0.7; }
