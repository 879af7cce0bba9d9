import type { AiClient, AiCredentials, AiProvider } from '@/core/ai/aiClient';
import type { Language } from '@/core/text/language';
import type { SoundName } from '@/core/workout/sounds';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Executes one statement and resolves with its rows, each an array of column values. */
  execute(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface KeyStore {
  /** Resolves with null if no key is stored. Rejects if the store is unreadable. */
  readKey(provider: AiProvider): Promise<string | null>;
  writeKey(provider: AiProvider, apiKey: string): Promise<void>;
  deleteKey(provider: AiProvider): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(fileName: string, text: string): Promise<void>;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SoundPlayer {
  playSound(name: SoundName): void;
  release(): void;
}

export type HapticKind = 'selection' | 'light' | 'success';

/**
 * Everything that the app needs from the device. An entry point builds it.
 * Sound, haptics and keep-awake are best-effort and never throw.
 */
export interface Services {
  openSqlConnection(): Promise<SqlConnection>;
  createId(): string;
  getDeviceLanguage(): Language;
  createAiClient(credentials: AiCredentials): AiClient;
  createSoundPlayer(): SoundPlayer;
  triggerHaptic(kind: HapticKind): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  keyStore: KeyStore;
  files: FileService;
  clipboard: ClipboardService;
  connectivity: ConnectivityService;
}
