import { posix } from "node:path";
import { Platform } from "react-native";

// Stands in for expo-file-system, after its Swift and Kotlin sources:
// - Creating what exists, deleting what does not and moving onto a file all throw.
// - A file's name is the end of its URI, which for a content URI is an opaque id.
// - A write that fills the disk keeps the part that fitted.
// - A folder outside the app can be used only once it is picked, and on iOS only until a restart.
// - The folder picker rejects when cancelled, with another code on each phone.
// - In a picked folder iOS refuses a taken name. Android's document tree adds " (1)", adds the
//   MIME type's extension if the name has another, and cannot look a file up by its name.

const DOCUMENTS = "file:///app/documents";
const CACHE = "file:///app/cache";
const IOS_FOLDER = "file:///iCloud/Sites";
const ANDROID_TREE = "content://drive/tree/sites";
const EXTENSIONS: Record<string, string> = {
  "application/json": ".json",
  "application/vnd.google-earth.kml+xml": ".kml",
  "text/plain": ".txt",
};
const ROOMY = 64e9;

type Stored = { bytes: Buffer; size: number };

const files = new Map<string, Stored>();
const directories = new Set<string>();
const handles = new Set<object>();
let capacity = ROOMY;
let changesUntilKill = Infinity;
let hold: Promise<void> | undefined;
let bytesRead = 0;
/** The URIs of the files in the user's folder, by the names that the user sees. */
const shownNames = new Map<string, string>();
let answerPicker: ((isPicked: boolean) => void) | undefined;
let isFolderGranted = false;
let documentCount = 0;

const isIos = () => Platform.OS === "ios";
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf("/"));
const isUnder = (uri: string, folder: string) => uri.startsWith(`${folder}/`);
const freeBytes = () =>
  [...files.values()].reduce((free, { size }) => free - size, capacity);

/** Every change to the disk passes here, so that the app can be killed before any of them. */
function change() {
  if (changesUntilKill-- <= 0) throw new Error("The app was killed");
}

function ensureParent(uri: string, intermediates = false) {
  const parent = parentOf(uri);
  if (directories.has(parent)) return;
  if (!intermediates) throw new Error(`No such directory: ${parent}`);
  ensureParent(parent, true);
  directories.add(parent);
}

export const phoneDisk = {
  reset() {
    files.clear();
    directories.clear();
    directories.add(DOCUMENTS).add(CACHE);
    shownNames.clear();
    isFolderGranted = false;
    capacity = ROOMY;
    bytesRead = 0;
    phoneDisk.restart();
  },
  restart() {
    handles.clear();
    changesUntilKill = Infinity;
    hold = undefined;
    answerPicker = undefined;
    isFolderGranted &&= !isIos();
  },
  /** Puts a file there from outside the app. */
  put: (uri: string, bytes: Uint8Array) =>
    void files.set(uri, { bytes: Buffer.from(bytes), size: bytes.length }),
  /** The URIs of all files, in order. */
  uris: () => [...files.keys()].sort(),
  leaveFree(bytes: number) {
    capacity += bytes - freeBytes();
  },
  killAfter(changes: number) {
    changesUntilKill = changes;
  },
  /** Keeps each write waiting until the result is called. */
  holdWrites() {
    let release = () => {};
    hold = new Promise((resolve) => (release = resolve));
    return release;
  },
  openHandles: () => handles.size,
  bytesRead: () => bytesRead,
};

export const folderPicker = {
  pick: () => answerPicker!(true),
  cancel: () => answerPicker!(false),
  /** What the user finds in the folder. */
  files: () =>
    [...shownNames].flatMap(([name, uri]) => {
      const stored = files.get(uri);
      return stored
        ? { name, buffer: stored.bytes.subarray(0, stored.size) }
        : [];
    }),
};

export const FileMode = { ReadOnly: "r", WriteOnly: "w" } as const;
type Mode = (typeof FileMode)[keyof typeof FileMode];

class FileHandle {
  offset = 0;

  constructor(
    private stored: Stored,
    private mode: Mode,
  ) {
    handles.add(this);
  }

  private check(mode: Mode) {
    if (!handles.has(this)) throw new Error("file handle is closed");
    if (mode !== this.mode) throw new Error(`Not opened with "${mode}"`);
  }

  readBytesSync(length: number) {
    this.check("r");
    const end = Math.min(this.offset + length, this.stored.size);
    const bytes = new Uint8Array(this.stored.bytes.subarray(this.offset, end));
    this.offset += bytes.length;
    bytesRead += bytes.length;
    return bytes;
  }

  async readBytes(length: number) {
    await Promise.resolve();
    return this.readBytesSync(length);
  }

  async writeBytes(bytes: Uint8Array) {
    await hold;
    this.check("w");
    change();
    const { stored } = this;
    const fitting = bytes.subarray(0, Math.max(freeBytes(), 0));
    const end = this.offset + fitting.length;
    if (end > stored.bytes.length) {
      stored.bytes = Buffer.concat([stored.bytes], end * 2);
    }
    stored.bytes.set(fitting, this.offset);
    stored.size = Math.max(stored.size, end);
    this.offset = end;
    if (fitting.length < bytes.length) {
      throw new Error(
        isIos() ? "The file couldn’t be saved." : "No space left on device",
      );
    }
  }

  close() {
    handles.delete(this);
  }
}

abstract class Path {
  uri: string;

  constructor(...parts: (string | Path)[]) {
    this.uri = parts
      .map((part) => (typeof part === "string" ? part : part.uri))
      .join("/");
  }

  get name() {
    return posix.basename(this.uri);
  }

  abstract get exists(): boolean;

  delete() {
    if (!this.exists) throw new Error(`'${this.uri}' does not exist`);
    change();
    for (const paths of [files, directories]) {
      for (const uri of [...paths.keys()]) {
        if (uri === this.uri || isUnder(uri, this.uri)) paths.delete(uri);
      }
    }
  }
}

export class File extends Path {
  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.size ?? 0;
  }

  create({ intermediates = false } = {}) {
    if (this.exists) throw new Error("it already exists");
    change();
    ensureParent(this.uri, intermediates);
    phoneDisk.put(this.uri, new Uint8Array());
  }

  open(mode: Mode) {
    // Android creates a file that is opened for writing, and iOS does not.
    if (!this.exists && mode === "w" && !isIos()) this.create();
    const stored = files.get(this.uri);
    if (!stored) throw new Error(`No such file: ${this.uri}`);
    return new FileHandle(stored, mode);
  }

  async write(bytes: Uint8Array) {
    const handle = this.open("w");
    await handle.writeBytes(bytes).finally(() => handle.close());
  }

  moveSync(destination: File) {
    const stored = files.get(this.uri);
    if (!stored || destination.exists) throw new Error("Cannot move the file");
    ensureParent(destination.uri);
    change();
    files.delete(this.uri);
    files.set(destination.uri, stored);
    this.uri = destination.uri;
  }
}

export class Directory extends Path {
  static async pickDirectoryAsync() {
    if (answerPicker) throw new Error("File picking is already in progress");
    const isPicked = await new Promise((resolve) => (answerPicker = resolve));
    answerPicker = undefined;
    if (!isPicked)
      throw Object.assign(new Error("Cancelled by the user"), {
        code: isIos() ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED",
      });
    isFolderGranted = true;
    return new Directory(isIos() ? IOS_FOLDER : ANDROID_TREE);
  }

  /** In the picked folder. */
  createFile(wanted: string, mimeType: string | null) {
    if (!isFolderGranted) throw new Error("Missing permission");
    if (/[\\/]/.test(wanted) || Buffer.byteLength(wanted) > 255)
      throw new Error("child name must be a single path segment");
    let name = wanted;
    let file = new File(this, name);
    if (isIos()) {
      if (file.exists) throw new Error("it already exists");
    } else {
      const extension = EXTENSIONS[mimeType ?? "text/plain"] ?? "";
      const stem = posix.basename(wanted, extension);
      name = stem + extension;
      for (let copy = 1; files.has(shownNames.get(name) ?? ""); copy++)
        name = `${stem} (${copy})${extension}`;
      file = new File(this, "document", `doc%3D${++documentCount}`);
    }
    change();
    phoneDisk.put(file.uri, new Uint8Array());
    shownNames.set(name, file.uri);
    return file;
  }

  get exists() {
    return directories.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("it already exists");
    change();
    ensureParent(this.uri, intermediates);
    directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`No such directory: ${this.uri}`);
    const children = (uris: Iterable<string>) =>
      [...uris].filter((uri) => parentOf(uri) === this.uri);
    return [
      ...children(files.keys()).map((uri) => new File(uri)),
      ...children(directories).map((uri) => new Directory(uri)),
    ];
  }
}

export const Paths = {
  document: new Directory(DOCUMENTS),
  cache: new Directory(CACHE),
  get availableDiskSpace() {
    return freeBytes();
  },
};
