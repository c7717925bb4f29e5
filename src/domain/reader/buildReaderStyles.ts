const BODY_FONT_SIZE_PIXELS = 19;
const TITLE_FONT_SIZE_PIXELS = 30;
/** As in Dynamic Type, the header grows more slowly than body text, so that its words still fit. */
const TITLE_SCALE_RATIO = 0.6;

export interface ReaderAppearance {
  colors: { background: string; text: string; secondaryText: string; link: string; fill: string };
  isDark: boolean;
  textScale: number;
}

export function buildReaderStyles({ colors, isDark, textScale }: ReaderAppearance): string {
  const titleSize = TITLE_FONT_SIZE_PIXELS * (1 + (textScale - 1) * TITLE_SCALE_RATIO);
  return `
:root {
  color-scheme: ${isDark ? 'dark' : 'light'};
  --sans-serif: -apple-system, system-ui, sans-serif;
  background: ${colors.background};
  color: ${colors.text};
  font: ${(BODY_FONT_SIZE_PIXELS * textScale).toFixed(1)}px/1.6 ui-serif, Charter, Georgia, serif;
  -webkit-text-size-adjust: 100%;
}
body { max-width: 36rem; margin: 0 auto; padding: 28px 22px 64px; overflow-wrap: break-word; }
h1, h2, h3, h4, h5, h6 { margin: 1.7em 0 0.5em; font: 700 1rem/1.25 var(--sans-serif); }
h1, h2 { font-size: 1.2rem; letter-spacing: -0.01em; }
h3 { font-size: 1.08rem; }
header { margin-bottom: 24px; padding-bottom: 20px; border-bottom: 1px solid ${colors.fill}; }
header h1 { margin: 8px 0 12px; font-size: ${titleSize.toFixed(1)}px; line-height: 1.18; }
header p, figcaption, caption, .notice {
  margin: 0;
  color: ${colors.secondaryText};
  font: 0.76rem/1.45 var(--sans-serif);
}
header p, .notice { font-size: ${(titleSize / 2).toFixed(1)}px; }
header .site { color: ${colors.link}; font-weight: 600; }
.notice { margin-bottom: 24px; padding: 12px 16px; border-radius: 12px; background: ${colors.fill}; }
p, ul, ol, dl { margin: 0 0 1.1em; }
ul, ol { padding-inline-start: 1.4em; }
li { margin: 0.35em 0; }
dt { font-weight: 700; }
dd { margin-inline-start: 1em; }
a[href] { color: ${colors.link}; text-decoration-thickness: 1px; text-underline-offset: 0.16em; }
sub, sup { line-height: 0; }
img { max-width: 100%; height: auto; border-radius: 8px; vertical-align: middle; }
figure { margin: 1.5em 0; }
figure img { display: block; margin: 0 auto; }
figure:not(:has(img, pre, table, blockquote, math)) { display: none; }
figcaption { margin-top: 0.7em; }
blockquote {
  margin: 1.4em 0;
  padding-inline-start: 1em;
  border-inline-start: 3px solid ${colors.link};
  color: ${colors.secondaryText};
}
hr { margin: 2em 0; border: 0; border-top: 1px solid ${colors.fill}; }
pre, code, kbd, samp { font: 0.8rem/1.5 ui-monospace, Menlo, monospace; }
code, kbd { padding: 0.1em 0.3em; border-radius: 4px; background: ${colors.fill}; }
pre { margin: 1.4em 0; padding: 14px 16px; border-radius: 12px; background: ${colors.fill}; }
pre code { padding: 0; }
pre, table { display: block; overflow-x: auto; }
table { margin: 1.4em 0; border-collapse: collapse; font: 0.8rem/1.4 var(--sans-serif); }
th, td { padding: 0.55em 0.8em; border-bottom: 1px solid ${colors.fill}; text-align: start; }
th { background: ${colors.fill}; }
`;
}
