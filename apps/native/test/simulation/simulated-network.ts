import { ApiError, NetworkError } from "@/lib/api/api-error";
import type { ChangeSet } from "@/lib/api/types";
import type { Transport } from "@/lib/sync/dependencies";
import { createMutationRequest } from "@/lib/sync/mutation-request";

import { HttpError } from "../server/http-error";
import type { ServerRequest, TestServer } from "../server/test-server";

/** "timeout" fails the client's call and leaves the request in transit, so the server still receives it later. */
export type PacketFate = "deliver" | "drop" | "timeout" | "server-error";

type Packet = { deliver(): void; fail(error: Error): void; owner: object };

export function copyJson<T>(value: T): T {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/** Holds each request and each response until the test decides its fate. */
export class SimulatedNetwork {
  packets: Packet[] = [];

  constructor(private readonly server: TestServer) {}

  createTransport(token: string, owner: object): Transport {
    return {
      fetchChanges: (projectId, updatedAfter) =>
        this.send(
          { method: "GET", path: `/projects/${projectId}/changes`, query: { updatedAfter }, token },
          owner,
        ),
      sendMutation: (mutation, updatedAfter) => {
        const { method, path, body } = createMutationRequest(mutation);
        return this.send(
          {
            method: method.toUpperCase(),
            path,
            body: copyJson(body),
            query: { updatedAfter },
            token,
            idempotencyKey: mutation.id,
          },
          owner,
        );
      },
    };
  }

  send(request: ServerRequest, owner: object): Promise<ChangeSet> {
    return new Promise((resolve, reject) => {
      const deliver = () => {
        try {
          const changeSet = copyJson(this.server.handleRequest(request) as ChangeSet);
          this.packets.push({ deliver: () => resolve(changeSet), fail: reject, owner });
        } catch (error) {
          if (!(error instanceof HttpError)) throw error;
          this.packets.push({ deliver: () => reject(new ApiError(error)), fail: reject, owner });
        }
      };
      this.packets.push({ deliver, fail: reject, owner });
    });
  }

  /** `index` wraps around the packets in transit. */
  resolvePacket(index: number, fate: PacketFate): void {
    const packet = this.packets[index % this.packets.length];
    if (!packet) return;
    if (fate !== "timeout") this.packets = this.packets.filter((other) => other !== packet);

    if (fate === "deliver") packet.deliver();
    else
      packet.fail(
        fate === "server-error"
          ? new ApiError({ status: 500, code: "error" })
          : new NetworkError(fate),
      );
  }

  /** Fails the calls of a killed process, which releases its locks. Its requests can still arrive. */
  failCalls(owner: object): void {
    for (const packet of this.packets)
      if (packet.owner === owner) packet.fail(new NetworkError("killed"));
  }
}
