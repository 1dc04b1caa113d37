import { cpSync, existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// Each is written beside its place and then renamed, so a run that dies leaves nothing half-written there.

export function replaceFile(path: string, content: string | Uint8Array) {
  const draft = `${path}.${process.pid}.new`;
  writeFileSync(draft, content);
  renameSync(draft, path);
}

/** Changes these files of a folder all at once. Its other files stay. */
export function replaceFiles(folder: string, files: Record<string, string>) {
  const [draft, old] = ['new', 'old'].map(kind => `${folder}.${process.pid}.${kind}`);
  const exists = existsSync(folder);
  try {
    mkdirSync(draft, { recursive: true });
    if (exists) cpSync(folder, draft, { recursive: true, dereference: true });
    for (const [name, text] of Object.entries(files)) writeFileSync(join(draft, name), text);
    if (exists) renameSync(folder, old);
    renameSync(draft, folder);
    rmSync(old, { recursive: true, force: true });
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}
