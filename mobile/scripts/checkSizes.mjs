// Holds the app to its byte budgets. Run after the web and native exports.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const WEB = 'dist';
const NATIVE = '.expo/export';

/** @param {string} folder @param {RegExp} pattern */
function read(folder, pattern) {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    pattern.test(name),
  );
  return names.map((name) => readFileSync(join(folder, name)));
}

const firstScripts = [
  ...readFileSync(join(WEB, 'index.html'), 'utf8').matchAll(/<script src="\/app\/([^"]+)"/g),
].map(([, path = '']) => gzipSync(readFileSync(join(WEB, path))));

const budgets = [
  { what: 'Web JavaScript loaded at launch, gzipped', files: firstScripts, limitKb: 700 },
  { what: 'Font files', files: read(WEB, /\.(ttf|otf|woff2?)$/), limitKb: 800 },
  { what: 'iOS Hermes bytecode', files: read(NATIVE, /ios.*\.hbc$/), limitKb: 10_000 },
  { what: 'Android Hermes bytecode', files: read(NATIVE, /android.*\.hbc$/), limitKb: 10_000 },
];

for (const { what, files, limitKb } of budgets) {
  const kb = Math.ceil(files.reduce((sum, file) => sum + file.length, 0) / 1000);
  const fits = kb > 0 && kb <= limitKb;
  console.log(`${fits ? 'ok  ' : 'FAIL'} ${what}: ${kb} KB of ${limitKb}`);
  if (!fits) process.exitCode = 1;
}
