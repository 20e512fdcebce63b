// Prints one JSON line per image or PDF. An unreadable file gets an `error`, and exit code 1.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { MAX_ATTACHMENT_BYTES } from '../../constants/limits';
import { createFileScanner } from './createFileScanner';

async function readSuggestions(scanner, file) {
  // npm runs scripts in the project's root, and names the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
  const { size } = await stat(filePath);
  if (size > MAX_ATTACHMENT_BYTES) {
    throw new Error(`File size ${size} exceeds the limit of ${MAX_ATTACHMENT_BYTES} bytes`);
  }
  const suggestions = await scanner.scan(await readFile(filePath));
  return suggestions
    .filter(({ field }) => field !== 'text')
    .map(({ field, value, confidence, source, currency }) => ({
      field,
      value,
      confidence,
      source,
      currency,
    }));
}

async function scanFiles(files) {
  const scanner = await createFileScanner();
  for (const file of files) {
    const startTime = performance.now();
    const result = await readSuggestions(scanner, file).then(
      (suggestions) => ({ suggestions }),
      (error) => ({ suggestions: [], error: error.message }),
    );
    if (result.error) process.exitCode = 1;
    console.log(JSON.stringify({ file, ms: Math.round(performance.now() - startTime), ...result }));
  }
  await scanner.close();
}

const files = process.argv.slice(2);
if (files.length > 0) {
  scanFiles(files);
} else {
  console.error('Usage: npm run --silent scan -- FILE...');
  process.exitCode = 2;
}
