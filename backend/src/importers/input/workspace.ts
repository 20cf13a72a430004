import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { openPromise, type ZipFile } from 'yauzl';

/** Owns the temporary files and the open archives of one import run. */
export class Workspace {
  /** The files on disk that an importer has used along with the file that it recognized. */
  readonly companionPaths = new Set<string>();
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'spoorbook-import-'));
  private readonly zipFiles: ZipFile[] = [];

  constructor() {
    process.once('exit', this.close);
  }

  /** Writes `content` to a temporary file and returns its path. */
  async writeFile(content: Readable): Promise<string> {
    const filePath = path.join(this.directory, randomUUID());
    await pipeline(content, createWriteStream(filePath));
    return filePath;
  }

  async openZipFile(filePath: string): Promise<ZipFile> {
    const zipFile = await openPromise(filePath, { autoClose: false });
    this.zipFiles.push(zipFile);
    return zipFile;
  }

  readonly close = (): void => {
    process.off('exit', this.close);
    for (const zipFile of this.zipFiles) {
      zipFile.close();
    }
    rmSync(this.directory, { recursive: true, force: true });
  };
}
