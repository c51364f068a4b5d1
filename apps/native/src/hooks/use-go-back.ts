import { useRouter } from "expo-router";

/** Returns a function that leaves the screen, for Projects when a link opened it directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
