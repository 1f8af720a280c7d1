/** Writes the privacy policy as one HTML page per language, to host for the store listings. */
import { escape as escapeHtml } from 'es-toolkit/string';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../src/config/languages';
import type { Language, Localized } from '../src/config/languages';
import { privacyPolicy } from '../src/content/privacyPolicy';
import { buildDirectory, projectDirectory } from './paths';

const TITLE: Localized = {
  en: 'Tuki Cards privacy policy',
  ru: 'Политика конфиденциальности приложения «Карточки Туки»',
};

function renderPage(language: Language): string {
  const sections = privacyPolicy.map(
    ({ heading, body }) =>
      `<h2>${escapeHtml(heading[language])}</h2>\n<p>${escapeHtml(body[language])}</p>`,
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${TITLE[language]}</title>
<style>
body { max-width: 35rem; margin: 2rem auto; padding: 0 1rem; font: 1.05rem/1.5 system-ui, sans-serif; }
h1 { font-size: 1.5rem; }
h2 { font-size: 1.2rem; }
</style>
</head>
<body>
<h1>${TITLE[language]}</h1>
${sections.join('\n')}
</body>
</html>
`;
}

const outputDirectory = path.join(buildDirectory, 'privacy-policy');
mkdirSync(outputDirectory, { recursive: true });
for (const language of LANGUAGES) {
  const outputPath = path.join(outputDirectory, `${language}.html`);
  writeFileSync(outputPath, renderPage(language));
  console.log(path.relative(projectDirectory, outputPath));
}
