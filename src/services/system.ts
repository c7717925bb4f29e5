/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareUrl(url: string): Promise<void>;
  shareFile(path: string): Promise<void>;
}

export interface PickedFile {
  /** A temporary copy, which the caller deletes. */
  path: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface Haptics {
  playImpact(strength: 'light' | 'medium'): void;
}

export interface AppLauncher {
  /** Rejects when no installed app handles the scheme of `url`. */
  openUrl(url: string): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. Every stored date has this form. */
  getTime(): number;
}
