import type { ErrorEvent } from "@sentry/react-native";

/**
 * Keeps an allowlist of fields. Messages, URLs and breadcrumbs are dropped, because they can
 * hold a user's text or an invite or share token.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: event.user?.id ? { id: event.user.id } : undefined,
    contexts: { os: event.contexts?.os },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        mechanism: exception.mechanism && { ...exception.mechanism, data: undefined },
        stacktrace: {
          // A frame of an inline script has the page's URL as its file name.
          frames: exception.stacktrace?.frames?.filter(
            ({ filename = "" }) => !/\/(invite|share)\/[\w-]{16}|verify-code\?/.test(filename),
          ),
        },
      })),
    },
  };
}
