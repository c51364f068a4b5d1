import { useInbox } from "@/hooks/use-inbox";
import { getUnreadCount } from "@/lib/notifications/inbox";

export function useUnreadCount(): number {
  return getUnreadCount(useInbox().data);
}
