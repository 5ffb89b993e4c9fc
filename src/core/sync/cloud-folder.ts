/** A folder in the grower's own cloud. Files are only ever created, each under a name that is never used again. */
export interface CloudFolder {
  /** Tells this account's folder from another's. */
  account: string;
  /** May be late, and in any order. */
  list(): Promise<string[]>;
  /** Null when the file has not reached this device yet. */
  read(name: string): Promise<string | null>;
  /** If it fails, part of the file may have been written. */
  create(name: string, text: string): Promise<void>;
  /** Where listings lag: the newest batch of each device, told by a quicker way. */
  announcements?: {
    make(deviceId: string, name: string): Promise<void>;
    read(): Promise<string[]>;
    /** Returns the way to stop. */
    watch(listener: () => void): () => void;
  };
}
