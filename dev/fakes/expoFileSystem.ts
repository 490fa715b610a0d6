// The part of expo-file-system that src/adapters/expo/photoFiles.ts calls, on Node's file system.
// A `uri` is a path here.
import * as fs from 'node:fs';
import path from 'node:path';

type PathSegment = string | { uri: string };

export const Paths = { document: '', cache: '' };

export class Directory {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  get exists(): boolean {
    return fs.existsSync(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (!idempotent || !this.exists) fs.mkdirSync(this.uri);
  }

  list(): File[] {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

/** Node's FormData takes only its own File, so the content is read at construction. */
export class File extends globalThis.File {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    const uri = joinSegments(segments);
    const stats = fs.statSync(uri, { throwIfNoEntry: false });
    super(stats ? [fs.readFileSync(uri)] : [], path.basename(uri), { lastModified: stats?.mtimeMs });
    this.uri = uri;
  }

  get exists(): boolean {
    return fs.existsSync(this.uri);
  }

  move(destination: File): Promise<void> {
    return fs.promises.rename(this.uri, destination.uri);
  }

  delete(): void {
    fs.unlinkSync(this.uri);
  }
}

function joinSegments(segments: PathSegment[]): string {
  return path.join(...segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)));
}
