import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { renderApp, TestServer } from "./render-app";

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export async function openShotList({
  role = "editor",
  contents = ["Harbour", "Pier", "Ticket"],
  window = PHONE_WINDOW,
} = {}) {
  await act(() => Dimensions.set({ window }));
  const server = new TestServer();
  const project = server.addProject({ role, shots: contents.map((content) => ({ content })) });
  const route = `/projects/${project.id}/shot-list`;
  const app = await renderApp({ server, route });
  const getContents = () => project.getRows("shots").map(({ content }) => content);
  return { ...app, project, route, getContents };
}
