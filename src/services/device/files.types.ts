/** A file that the app can read for now, but has not kept. */
export interface LooseFile {
  uri: string;
  name: string;
  bytes: number;
}

export interface FileLabel {
  name: string;
  mime: string;
}

/**
 * A `path` is relative to the app's documents folder, which iOS moves on update. A `uri` is
 * good for this run only. A full disk rejects with `Failure('disk_full')`.
 */
export interface FileStore {
  /** Reads a loose file, or only its first bytes. */
  read(uri: string, length?: number): Promise<Uint8Array>;
  /** Moves a loose file, or writes a `data:` URI, to a path, making its folders. */
  keep(uri: string, path: string): Promise<{ bytes: number; sha256: string }>;
  /** Lets go of a loose file that will not be kept. */
  discard(uri: string): Promise<void>;
  /** Something that an image can show, or nothing when no such file is kept. */
  uriOf(path: string): Promise<string | undefined>;
  /** The names in a folder; none if it does not exist. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  /** Shows a kept file in the system's own viewer. */
  open(path: string, label: FileLabel): Promise<void>;
  /** Gives the user a file to save or pass on. */
  offer(content: string | Uint8Array, label: FileLabel): Promise<void>;
  /** Drops loose files and cached images. */
  clearCaches(): Promise<void>;
  /** Nothing when the device cannot tell. */
  freeBytes(): Promise<number | undefined>;
}

export interface FilePicker {
  /** Nothing when the user cancels. */
  pick(kind: 'attachment' | 'csv'): Promise<LooseFile | undefined>;
}

export interface Camera {
  /** Reads the permission without asking, as after a return from Settings. */
  isAllowed(): Promise<boolean>;
  requestAccess(): Promise<'granted' | 'refused' | 'unavailable'>;
  /** Replaces a loose image with an upright JPEG within `PHOTO`, free of metadata. */
  shrink(uri: string): Promise<string>;
}
