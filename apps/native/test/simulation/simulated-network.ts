import { ApiError, NetworkError } from "@/lib/api/api-error";
import type { Transport } from "@/lib/sync/dependencies";
import { createMutationRequest } from "@/lib/sync/mutation-request";

import { HttpError } from "../server/http-error";
import type { ServerRequest, TestServer } from "../server/test-server";

/** "timeout" fails the client's call and leaves the request in transit, so the server still receives it later. */
export type PacketOutcome = "deliver" | "drop" | "timeout" | "server-error";

type Packet = { deliver(): void; fail(error: Error): void; owner: object };

export function copyJson<T>(value: T): T {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/** Holds each request and each response until the test decides its outcome. */
export class SimulatedNetwork {
  packets: Packet[] = [];

  constructor(private readonly server: TestServer) {}

  createTransport(token: string, owner: object): Transport {
    const send = <T>(
      projectId: string,
      updatedAfter: string | undefined,
      request: Omit<ServerRequest, "query">,
    ) =>
      this.send<T>(
        {
          ...copyJson(request),
          path: `/projects/${projectId}${request.path}`,
          query: { updatedAfter },
          token,
        },
        owner,
      );
    return {
      fetchChanges: (projectId, updatedAfter) =>
        send(projectId, updatedAfter, { method: "GET", path: "/changes" }),
      sendMutation: (mutation, updatedAfter) =>
        send(mutation.projectId, updatedAfter, createMutationRequest(mutation)),
      sendBatch: (mutations, updatedAfter) =>
        send(mutations[0].projectId, updatedAfter, {
          method: "POST",
          path: "/batch",
          body: { writes: mutations.map(createMutationRequest) },
        }),
    };
  }

  private send<T>(request: ServerRequest, owner: object): Promise<T> {
    return new Promise((resolve, reject) => {
      const deliver = () => {
        try {
          const body = copyJson(this.server.handleRequest(request) as T);
          this.packets.push({ deliver: () => resolve(body), fail: reject, owner });
        } catch (error) {
          if (!(error instanceof HttpError)) throw error;
          this.packets.push({ deliver: () => reject(new ApiError(error)), fail: reject, owner });
        }
      };
      this.packets.push({ deliver, fail: reject, owner });
    });
  }

  /** `index` wraps around the packets in transit. */
  resolvePacket(index: number, outcome: PacketOutcome): void {
    const packet = this.packets[index % this.packets.length];
    if (!packet) return;
    if (outcome !== "timeout") this.packets = this.packets.filter((other) => other !== packet);

    if (outcome === "deliver") packet.deliver();
    else
      packet.fail(
        outcome === "server-error"
          ? new ApiError({ status: 500, code: "error" })
          : new NetworkError(outcome),
      );
  }

  /** Fails the calls of a killed process, which releases its locks. Its requests can still arrive. */
  failCalls(owner: object): void {
    for (const packet of this.packets)
      if (packet.owner === owner) packet.fail(new NetworkError("killed"));
  }
}
