import { randomUUID } from "node:crypto";

import type { Project, Role, Schemas, Shot, User } from "@/lib/api/types";

import { HttpError } from "./http-error";
import { addProjectRoutes } from "./project-routes";
import { TestProject } from "./test-project";

export type ServerRequest = {
  method: string;
  /** Without `/api/v1` and the query string. */
  path: string;
  query: Record<string, string | undefined>;
  // oxlint-disable-next-line typescript/no-explicit-any -- Parsed JSON or form fields.
  body?: any;
  token?: string;
  idempotencyKey?: string;
};
export type RouteRequest = ServerRequest & { params: Record<string, string>; user: User };
export type RouteHandler = (request: RouteRequest) => unknown;
export type EventListener = (name: string, payload: unknown, userId: string) => void;

export const FREE_ENTITLEMENT: Schemas["Entitlement"] = {
  tier: "free",
  status: "free",
  plan: null,
  expiresAt: null,
  willRenew: false,
  trialUsed: false,
  isTrialEligible: true,
  manageUrl: "",
  freeProjectLimit: 3,
};

type ProjectOptions = Partial<Project> & { owner?: User; role?: Role; shots?: Partial<Shot>[] };

/**
 * An in-process stand-in for the API and its socket. It shares the app's row rules, so it shows how the
 * client behaves, not that it matches the real server; the end-to-end tests show that.
 */
export class TestServer {
  readonly projects = new Map<string, TestProject>();
  readonly requests: ServerRequest[] = [];
  readonly eventListeners = new Set<EventListener>();
  /** A user's token is their id. Deleting an entry expires that session. */
  readonly usersByToken = new Map<string, User>();
  /** The account that `renderApp` signs in. */
  readonly user = this.addUser({ displayName: "Lena Okafor", email: "lena@takeboard.test" });
  isOnline = true;
  private readonly routes: {
    method: string;
    pattern: RegExp;
    handler: RouteHandler;
    isPublic: boolean;
  }[] = [];

  constructor(readonly now: () => number = () => Date.now()) {
    addProjectRoutes(this);
    this.addRoute("GET", "/me", ({ user }) => user);
    this.addRoute("GET", "/notifications", () => ({
      results: [],
      nextCursor: null,
      unreadCount: 0,
    }));
    this.addRoute("GET", "/invites", () => []);
    this.addRoute("GET", "/entitlement", () => FREE_ENTITLEMENT);
    this.addRoute("PATCH", "/me", ({ user, body }) => Object.assign(user, body));
    this.addRoute("POST", "/auth/sign-out", ({ user }) => void this.usersByToken.delete(user.id));
  }

  addUser(values: Partial<User> = {}): User {
    const id = randomUUID();
    const user: User = {
      id,
      email: `${id}@takeboard.test`,
      displayName: "Theo Marsh",
      locale: "system",
      ...values,
    };
    this.usersByToken.set(user.id, user);
    return user;
  }

  /** `role` is the role of `this.user`. Any but "owner" creates another user as the owner. */
  addProject({
    role = "owner",
    owner = role === "owner" ? this.user : this.addUser(),
    shots = [],
    ...values
  }: ProjectOptions = {}): TestProject {
    const project = new TestProject(this, values.id ?? randomUUID(), owner.id);
    this.projects.set(project.id, project);
    project.addRow("projects", {
      title: "Night Ferry",
      aspectRatio: "16:9",
      numbersLockedAt: null,
      ...values,
      id: project.id,
      ownerId: owner.id,
    });
    project.setRole(owner, "owner");
    if (role !== "owner") project.setRole(this.user, role);
    for (const shot of shots) project.addRow("shots", shot);
    return project;
  }

  /**
   * `path` names its parameters as `:name`, and a later route overrides an earlier one. The handler returns
   * the JSON body, or undefined for 204, or throws an `HttpError`. Under `renderApp` it may be async.
   */
  addRoute(method: string, path: string, handler: RouteHandler, { isPublic = false } = {}): void {
    const pattern = new RegExp(`^${path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
    this.routes.unshift({ method, pattern, handler, isPublic });
  }

  emit(name: string, payload: unknown = {}, userId = this.user.id): void {
    for (const listener of this.eventListeners) listener(name, payload, userId);
  }

  /** Records `request`. Returns the handler's result, or throws an `HttpError`. */
  handleRequest(request: ServerRequest): unknown {
    this.requests.push(request);
    return this.callRoute(request);
  }

  callRoute(request: ServerRequest): unknown {
    const route = this.routes.find(
      ({ method, pattern }) => method === request.method && pattern.test(request.path),
    );
    if (!route) throw new HttpError(404, "not_found");

    const user = this.usersByToken.get(request.token ?? "");
    if (!user && !route.isPublic) throw new HttpError(401, "not_authenticated");
    return route.handler({
      ...request,
      params: route.pattern.exec(request.path)?.groups ?? {},
      user: user as User,
    });
  }
}
