export const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

export const list = (points: readonly string[]) =>
  `<ul>${points.map(point => `<li>${escapeHtml(point)}</li>`).join('')}</ul>`;

// The app's own colors and measures.
const STYLE = `
  * { box-sizing: border-box; }
  html { color-scheme: dark; background: #151718; color: #BDC3CB; font: 1rem/1.5 system-ui, sans-serif; }
  body { max-width: 38rem; margin: 0 auto; padding: 32px 16px 48px; overflow-wrap: anywhere; }
  header { color: #8DC28A; font-size: .8rem; font-weight: 700; letter-spacing: 2.2px; text-transform: uppercase; }
  h1 { margin: 4px 0 20px; color: #FFF; font-size: 1.9rem; font-weight: 900; line-height: 1.2; }
  h2 { margin: 0 0 8px; color: #FFF; font-size: 1.06rem; }
  section, form { margin-bottom: 12px; padding: 16px; border: 1px solid #FFFFFF0D; border-radius: 14px; background: #1E2024; }
  ul { margin: 0; padding-left: 20px; }
  li + li { margin-top: 8px; }
  li::marker, a { color: #8DC28A; }
  label { display: block; margin-bottom: 16px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; font: inherit; }
  input { margin-top: 4px; padding: 0 12px; border: 1px solid #FFFFFF59; border-radius: 8px; background: #24272C; color: #FFF; font-weight: 400; }
  button { border: 0; border-radius: 12px; background: #DE6965; color: #1A1A1A; font-weight: 700; cursor: pointer; }
  button:active { opacity: .8; }
  [role=alert] { margin: 0 0 12px; padding: 12px 16px; border: 1px solid; border-radius: 14px; color: #DE6965; font-weight: 600; }
  nav a { display: inline-block; padding: 12px 24px 12px 0; }`;

/** `content` is HTML, with its text already escaped. */
export const page = (title: string, content: string) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Topoff</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
</head>
<body>
<header>Topoff</header>
<main><h1>${escapeHtml(title)}</h1>${content}</main>
<nav><a href="privacy">Privacy</a><a href="delete-account">Delete an account</a></nav>
</body>
</html>`;
