import { randomUUID } from "expo-crypto";
import { atom, getDefaultStore } from "jotai";

import type { ProjectSummary } from "@/lib/api/types";
import { getApiErrorMessage } from "@/lib/error-messages";
import { i18n } from "@/lib/i18n";
import { UploadQueue } from "@/lib/images/upload-queue";
import { persistQueries, queryClient } from "@/lib/query-client";
import { getSession, sessionAtom } from "@/lib/session-state";
import { getAccountStorage } from "@/lib/storage";
import type { SyncNotice } from "@/lib/sync/dependencies";
import { httpTransport, sendUpload } from "@/lib/sync/http-transport";
import { clearProjectImages } from "@/lib/sync/local-data";
import type { Rejection } from "@/lib/sync/mutation";
import { createRowCache } from "@/lib/sync/row-cache";
import { SyncEngine } from "@/lib/sync/sync-engine";
import { systemClock } from "@/lib/sync/system-clock";
import { runExclusive } from "@/lib/sync/tabs";
import { toast } from "@/lib/toast";

export const PROJECTS_QUERY_KEY = ["projects"];

const REJECTION_TOAST_INTERVAL_MS = 5000;

const store = getDefaultStore();

/** The signed-in account's engine and upload queue, connected to this device's storage and network. */
export class AccountData {
  readonly engine: SyncEngine;
  readonly uploads: UploadQueue;
  /** Changes whenever `engine` or `uploads` does. Atoms that read them depend on it. */
  readonly revisionAtom = atom(0);
  private rejectionToastShownAt = -Infinity;
  private readonly stopPersistingQueries: () => void;

  constructor(readonly userId: string) {
    const dependencies = {
      userId,
      transport: httpTransport,
      storage: getAccountStorage(userId),
      rowCache: createRowCache(userId),
      clock: systemClock,
      createId: randomUUID,
      runExclusive,
      onNotice: (notice: SyncNotice) => this.handleNotice(notice),
    };
    const publishChange = (): void => store.set(this.revisionAtom, (revision) => revision + 1);

    this.engine = new SyncEngine(dependencies, () => {
      publishChange();
      this.uploads.wake();
    });
    this.uploads = new UploadQueue(
      this.engine,
      { ...dependencies, sendUpload: (upload) => sendUpload(userId, upload) },
      publishChange,
    );
    this.stopPersistingQueries = persistQueries(userId);
  }

  async refresh(): Promise<void> {
    await Promise.all([this.engine.refresh(), this.uploads.resume()]);
  }

  async reload(): Promise<void> {
    this.uploads.reload();
    await this.engine.reload();
  }

  stop(): void {
    this.engine.stop();
    this.uploads.stop();
    this.stopPersistingQueries();
  }

  private handleNotice(notice: SyncNotice): void {
    if (notice.kind === "rejected") this.announceRejection(notice.rejection);
    else if (notice.kind === "cache-write-failed")
      toast.error(i18n.t("cacheWriteFailed", { ns: "errors" }));
    else this.forgetProject(notice.projectId);
  }

  /** A role change can reject a whole day's queue, which must not show one toast an edit. */
  private announceRejection(rejection: Rejection): void {
    if (performance.now() - this.rejectionToastShownAt < REJECTION_TOAST_INTERVAL_MS) return;
    this.rejectionToastShownAt = performance.now();
    toast.error(getApiErrorMessage(rejection));
  }

  private forgetProject(projectId: string): void {
    for (const upload of this.uploads.items) {
      if (upload.projectId === projectId) this.uploads.remove(upload.id);
    }
    void clearProjectImages(this.userId, projectId);
    queryClient.setQueryData<ProjectSummary[]>(PROJECTS_QUERY_KEY, (projects) =>
      projects?.filter(({ id }) => id !== projectId),
    );
  }
}

/** Null while signed out. */
export const accountDataAtom = atom<AccountData | null>(null);

export function getAccountData(): AccountData | null {
  return store.get(accountDataAtom);
}

// Follows the session outside React, so that no request is ever sent with another account's token.
function followSession(): void {
  const userId = getSession()?.user.id;
  if (getAccountData()?.userId === userId) return;
  getAccountData()?.stop();
  store.set(accountDataAtom, userId === undefined ? null : new AccountData(userId));
}

followSession();
store.sub(sessionAtom, followSession);
