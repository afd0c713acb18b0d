:root {
  color-scheme: light dark;
  --background: #f2f2f7;
  --card: #ffffff;
  --border: #949494;
  --text: #1c1c1e;
  --secondary-text: #5f5f66;
  --blue: #0064d6;
  --red: #c81e14;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --card: #1c1c1e;
    --border: #68686a;
    --text: #ffffff;
    --secondary-text: #aeaeb2;
    --blue: #2e93ff;
    --red: #ff554b;
  }
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 2rem 1rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  color: var(--blue);
  font-size: 1.125rem;
  font-weight: 700;
}

h1 {
  margin: 0.25rem 0 0;
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  margin: 1.5rem 0 0;
  font-size: 1.125rem;
}

p {
  margin: 0.5rem 0 0;
  color: var(--secondary-text);
}

strong {
  color: var(--text);
}

form {
  display: grid;
  gap: 0.5rem;
  margin-top: 1.25rem;
  padding: 1rem;
  border-radius: 20px;
  background: var(--card);
}

input {
  min-width: 0;
  padding: 0.75rem;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

input[aria-invalid="true"] {
  border-color: var(--red);
}

#error {
  margin: 0;
  color: var(--red);
}

button {
  padding: 0.9rem;
  border: 0;
  border-radius: 14px;
  background: #0064d6;
  color: #ffffff;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button.destructive {
  background: #c81e14;
}

button:active {
  opacity: 0.6;
}

a {
  padding: 0.7rem;
  color: var(--blue);
  font-weight: 600;
  text-align: center;
}
