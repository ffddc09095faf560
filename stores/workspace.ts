import type { Services } from '@/services/services';
import { createDraftsStore, type DraftsStore } from './editor/draftsStore';
import { createPlayOptionsStore, type PlayOptionsStore } from './media/playOptionsStore';
import { createProgramsStore, type ProgramsStore } from './programs/programsStore';
import { createScheduleStore, type ScheduleStore } from './schedule/scheduleStore';
import type { Connection } from './session/connection';
import { createUploadsStore, type UploadsStore } from './uploads/uploadsStore';

/** What the phone keeps for one device. It outlives a connection. */
export interface Workspace {
  /** `null` holds the programs made before any device is known. */
  deviceId: string | null;
  programs: ProgramsStore;
  drafts: DraftsStore;
  schedule: ScheduleStore;
  uploads: UploadsStore;
  playOptions: PlayOptionsStore;
}

export function createWorkspace(services: Services, deviceId: string | null): Workspace {
  const programs = createProgramsStore({ services, deviceId });
  return {
    deviceId,
    programs,
    drafts: createDraftsStore({ services, deviceId, programs }),
    schedule: createScheduleStore({ services, deviceId, programs }),
    uploads: createUploadsStore({ services, deviceId }),
    playOptions: createPlayOptionsStore({ services, deviceId }),
  };
}

/** Lets the stores of `workspace` use `connection` until its signal aborts. */
export function attachWorkspace({ programs, schedule, uploads }: Workspace, connection: Connection): void {
  programs.getState().attach(connection);
  schedule.getState().attach(connection);
  uploads.getState().attach(connection);
}
