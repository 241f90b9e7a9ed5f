import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

export function resolveProjectPath(...segments: string[]): string {
  return resolve(__dirname, '..', ...segments);
}

export function readProjectFile(path: string): string {
  return readFileSync(resolveProjectPath(path), 'utf8');
}

export function writeProjectFile(path: string, content: string | Buffer): void {
  const absolutePath = resolveProjectPath(path);
  mkdirSync(dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, content);
}
