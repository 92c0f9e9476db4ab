import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Licence } from '@/types/licence';

import { dependencies } from '../../package.json';

const MODULES_DIRECTORY = path.join(__dirname, '..', '..', 'node_modules');
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying)/i;

/** Read from the licence file of each package that has no `license` field. */
const UNDECLARED_SPDX_IDS: Record<string, string> = { suncalc: 'BSD-2-Clause' };

/** Joins hard-wrapped lines, so that a paragraph fits any screen width. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readLicence(packageName: string): Licence {
  const directory = path.join(MODULES_DIRECTORY, packageName);
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { license } = JSON.parse(readText('package.json')) as {
    license?: string;
  };
  const spdxId = license ?? UNDECLARED_SPDX_IDS[packageName];
  if (!spdxId) {
    throw new Error(
      `${packageName} must have a license field or an entry in UNDECLARED_SPDX_IDS`,
    );
  }
  const texts = readdirSync(directory)
    .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .map(readText);
  return {
    packageName,
    spdxId,
    text: unwrapParagraphs(texts.join('\n\n')),
  };
}

/** Reads the licence of each direct runtime dependency. */
export function readLicences(): Licence[] {
  return Object.keys(dependencies).map(readLicence);
}
