import path from 'node:path';

export const projectDirectory = path.resolve(__dirname, '..');
export const assetsDirectory = path.join(projectDirectory, 'assets');
export const sourceDirectory = path.join(assetsDirectory, 'source');
export const generatedDirectory = path.join(projectDirectory, 'src/content/generated');
/** Ignored by Git. */
export const buildDirectory = path.join(projectDirectory, 'build');
