export interface PickedFile {
  name: string;
  /** In bytes, known before reading so that a huge file is refused at once. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** The text in pieces, written in order as UTF-8, so that no step is long. */
  parts: string[];
}

export interface Files {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  share(file: SharedFile): Promise<'shared' | 'cancelled'>;
}
