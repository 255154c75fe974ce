export interface ByteRange {
  offset: number;
  length: number;
}

export interface FileInfo {
  name: string;
  size: number;
}

/** A file that can be read in parts, so that it need never be in memory whole. */
export interface ReadableFile extends FileInfo {
  /** Gives fewer bytes where the range passes the file's end. */
  read(range: ByteRange): Promise<Uint8Array>;
}

export interface FileToSave {
  /** The name without its extension. */
  stem: string;
  extension: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Takes a file's next bytes. */
export type ByteSink = (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

/** A flat folder of the app's own. */
export interface Folder {
  list(): Promise<FileInfo[]>;
  /** The ranges' bytes, end to end. */
  read(name: string, ranges: ByteRange[]): Promise<Uint8Array>;
  /** Creates a file that holds whatever `fill` appends. */
  write(name: string, fill: (append: ByteSink) => Promise<void>): Promise<void>;
  remove(name: string): Promise<void>;
  freeBytes(): Promise<number>;
}
