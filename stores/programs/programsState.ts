import type { StoredProgram } from '@/domain/programs/programRecord';
import type { DeviceSummary } from '@/storage/programStorage';
import type { Connection } from '../session/connection';
import type { ContentTransform, ProgramEdits } from './programEdits';
import type { DeleteOutcome, SendOutcome } from './pushProgram';

export interface ProgramList {
  /** Last edited first. A program keeps its identity until it changes. */
  programs: StoredProgram[];
  programsById: ReadonlyMap<string, StoredProgram>;
  /** Records that this release cannot open, by program id. They stay in storage untouched. */
  skippedRecords: ReadonlyMap<string, 'unreadable' | 'newer'>;
}

export interface ProgramsState extends ProgramList, ProgramEdits {
  /** The phone's copies have been read. */
  isLoaded: boolean;
  /** The device's list has been read in full on this connection. */
  isReconciled: boolean;
  /** How many programs the current reload has yet to fetch. */
  pendingCount: number;
  /** The failure of the last read of the phone's storage or of the device. */
  loadError: unknown;
  deviceSummary: DeviceSummary | null;

  /** Resolves once `isLoaded` is set. */
  load: () => Promise<void>;
  /** Reconciles with the connected device now. The store also does so whenever the device reports a change. */
  reload: () => Promise<void>;
  attach: (connection: Connection) => void;
  /**
   * Rejects with `RequestCancelledError` without a connection. `toSentContent` changes what the device gets and not the
   * phone's copy, which then stays `dirty`.
   */
  sendProgram: (programId: string, toSentContent?: ContentTransform) => Promise<SendOutcome>;
  /** Needs a connection if the program `isOnDevice`. */
  deleteProgram: (programId: string) => Promise<DeleteOutcome>;

  /** Calls `listener` after this phone or another deletes a program. Returns the function that unsubscribes. */
  subscribeToDeletions: (listener: (programId: string) => void) => () => void;
  /** A program with a draft stays on the phone, as `local`, when another phone deletes it. */
  setDraftCheck: (hasDraft: (programId: string) => Promise<boolean>) => void;
  rememberMediaNames: (mediaNames: DeviceSummary['mediaNames']) => void;
  markRescaleAnswered: () => void;
}
