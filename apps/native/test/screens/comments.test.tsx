import { fireEvent, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { getAccountStorage } from "@/lib/storage";

import {
  advanceTime,
  pressAlertButton,
  pressButton,
  renderApp,
  runOnServer,
  selectMenuItem,
  setOnline,
  TestServer,
} from "../render-app";

function createThread({ role = "editor" } = {}) {
  const server = new TestServer();
  const theo = server.addUser({ displayName: "Theo Marsh" });
  const project = server.addProject({ role, owner: theo, shots: [{ content: "Door opens" }] });
  const shotId = project.getRows("shots")[0].id;
  const route = `/projects/${project.id}/comments?shotId=${shotId}`;
  const addComment = (body, author = theo, values = {}) =>
    project.addRow("comments", { shotId, body, mentionRanges: [], ...values }, author.id);
  const addMember = (values) => {
    const member = server.addUser(values);
    project.setRole(member, "viewer");
    return member;
  };
  return { server, project, shotId, route, theo, addComment, addMember };
}

const getComposer = () => screen.getByLabelText("Comment");
const typeComment = (text) => fireEvent.changeText(getComposer(), text);
const getPickerLabels = () =>
  within(screen.getByTestId("mention-picker"))
    .getAllByRole("button")
    .map(({ props }) => props.accessibilityLabel);

describe("thread", () => {
  test("invites the first comment when it is empty", async () => {
    await renderApp(createThread());

    expect(screen.getByText("No comments yet")).toBeOnTheScreen();
  });

  test("shows a shot's comments apart from the project's", async () => {
    const thread = createThread();
    thread.addComment("On the shot");
    thread.addComment("On the project", thread.theo, { shotId: null });

    await renderApp({ ...thread, route: `/projects/${thread.project.id}/comments` });

    expect(screen.getByTestId("comment")).toHaveTextContent(/On the project/);
  });

  test("shows another member's comment live", async () => {
    const thread = createThread();
    await renderApp(thread);

    await runOnServer(() => thread.addComment("Go tighter"));

    expect(screen.getByTestId("comment")).toHaveTextContent(/Theo Marsh.*Go tighter/);
  });

  test("highlights a mention with the member's current name", async () => {
    const thread = createThread();
    const mentionRanges = [{ userId: thread.server.user.id, start: 0, end: 2 }];
    thread.addComment("@L look", thread.theo, { mentionRanges });

    await renderApp(thread);

    expect(screen.getByTestId("mention")).toHaveTextContent("@Lena Okafor");
  });

  test("keeps the name of an author who has left", async () => {
    const thread = createThread();
    const author = thread.addMember({ displayName: "Tara Lindqvist" });
    thread.addComment("Bye", author);
    thread.project.setRole(author, null);

    await renderApp(thread);

    expect(screen.getByTestId("comment")).toHaveTextContent(/Tara Lindqvist/);
  });

  test("explains a shot that is deleted while its thread is open", async () => {
    const thread = createThread();
    await renderApp(thread);

    await runOnServer(() => thread.project.deleteRow("shots", thread.shotId));

    expect(screen.getByText("This shot was deleted")).toBeOnTheScreen();
  });

  test("opens from Shot detail, which previews the latest comment", async () => {
    const thread = createThread();
    thread.addComment("Go tighter");
    const { project, shotId } = thread;
    const app = await renderApp({ ...thread, route: `/projects/${project.id}/shots/${shotId}` });

    await pressButton(/Theo Marsh: Go tighter/);

    expect(app.getPathname()).toBe(`/projects/${project.id}/comments`);
    expect(app.getSearchParams().shotId).toBe(shotId);
  });
});

describe("composer", () => {
  test.each(["editor", "status", "viewer"])("the %s role sends a comment", async (role) => {
    const thread = createThread({ role });
    await renderApp(thread);

    await typeComment(" Agreed. ");
    await pressButton("Send comment");

    expect(thread.project.getRows("comments")).toMatchObject([
      { shotId: thread.shotId, body: "Agreed." },
    ]);
    expect(getComposer()).toHaveTextContent("");
  });

  test("cannot send blank text", async () => {
    await renderApp(createThread());

    await typeComment(" \n");

    expect(screen.getByRole("button", { name: "Send comment" })).toBeDisabled();
  });

  test("shows the count of an over-long comment and cannot send it", async () => {
    await renderApp(createThread());

    await typeComment("🎬".repeat(2001));

    expect(screen.getByText(/2001\/2000/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send comment" })).toBeDisabled();
  });

  test("keeps a draft and its picked mention across a restart", async () => {
    const thread = createThread();
    await renderApp(thread);
    await typeComment("@T");
    await pressButton(/^Theo Marsh/);

    await renderApp(thread);

    expect(within(getComposer()).getByTestId("mention")).toHaveTextContent("@Theo Marsh");
  });

  test("accepts text although the device's storage is full", async () => {
    await renderApp(createThread());
    const setSpy = jest.spyOn(getAccountStorage(), "set").mockImplementation(() => {
      throw new Error("The disk is full.");
    });

    await typeComment("Going again");
    setSpy.mockRestore();

    expect(within(getComposer()).getByText("Going again")).toBeOnTheScreen();
  });

  test("shows an offline comment at once with its mention, and sends it on reconnect", async () => {
    const thread = createThread();
    await renderApp(thread);
    await setOnline(false);
    await typeComment("@T");
    await pressButton(/^Theo Marsh/);

    await pressButton("Send comment");
    expect(screen.getByText("Sends when you’re online")).toBeOnTheScreen();
    expect(screen.getByTestId("mention")).toHaveTextContent("@Theo Marsh");
    await setOnline(true);
    await advanceTime(5000);

    expect(thread.project.getRows("comments")).toMatchObject([{ mentions: [thread.theo.id] }]);
  });
});

describe("mention picker", () => {
  test.each(["@", "＠"])("%s lists the other members", async (sign) => {
    const thread = createThread();
    thread.addMember({ displayName: "王小明" });
    await renderApp(thread);

    await typeComment(sign);

    expect(getPickerLabels()).toEqual(["Theo Marsh, Owner", "王小明, View only"]);
  });

  test("filters as the name is typed", async () => {
    const thread = createThread();
    thread.addMember({ displayName: "Tara Lindqvist" });
    await renderApp(thread);

    await typeComment("One more @Ta");

    expect(getPickerLabels()).toEqual(["Tara Lindqvist, View only"]);
  });

  test("opens from the @ button", async () => {
    await renderApp(createThread());
    await typeComment("Ask");

    await pressButton("Mention a member");

    expect(getComposer()).toHaveTextContent("Ask @");
    expect(getPickerLabels()).toEqual(["Theo Marsh, Owner"]);
  });

  test("stays closed for an e-mail address", async () => {
    await renderApp(createThread());

    await typeComment("lena@t");

    expect(screen.queryByTestId("mention-picker")).toBeNull();
  });

  test("sends the id of the one picked among members with one name", async () => {
    const thread = createThread();
    thread.addMember({ displayName: "Li Na", email: "first@takeboard.test" });
    const member = thread.addMember({ displayName: "Li Na", email: "second@takeboard.test" });
    await renderApp(thread);

    await typeComment("🎬 @li");
    await pressButton(/second@takeboard.test/);
    await pressButton("Send comment");

    expect(thread.project.getRows("comments")).toMatchObject([
      { body: "🎬 @Li Na", mentionRanges: [{ userId: member.id, start: 2, end: 8 }] },
    ]);
  });

  test("explains a project without other members", async () => {
    const server = new TestServer();
    await renderApp({ server, route: `/projects/${server.addProject().id}/comments` });

    await typeComment("@");

    expect(screen.getByText(/No one else is in this project yet/)).toBeOnTheScreen();
  });
});

describe("comment menu", () => {
  test("the author deletes a comment after confirming", async () => {
    const thread = createThread({ role: "viewer" });
    thread.addComment("Wrong shot", thread.server.user);
    await renderApp(thread);

    await selectMenuItem(/comment by Lena/, "Delete");
    await pressAlertButton("Delete");

    expect(thread.project.getRows("comments")).toEqual([]);
  });

  test("another member's comment has no Delete", async () => {
    const thread = createThread();
    thread.addComment("Go tighter");
    await renderApp(thread);

    await pressButton(/comment by Theo/);

    expect(screen.getByRole("menuitem", { name: "Reply" })).toBeOnTheScreen();
    expect(screen.queryByRole("menuitem", { name: "Delete" })).toBeNull();
  });

  test("Reply mentions the author before the typed text", async () => {
    const thread = createThread();
    thread.addComment("Go tighter");
    await renderApp(thread);
    await typeComment("will do");

    await selectMenuItem(/comment by Theo/, "Reply");

    expect(getComposer()).toHaveTextContent("@Theo Marsh will do");
  });

  test("Copy text copies the comment", async () => {
    const thread = createThread();
    thread.addComment("Go tighter");
    await renderApp(thread);

    await selectMenuItem(/comment by Theo/, "Copy text");

    expect(setStringAsync).toHaveBeenCalledWith("Go tighter");
  });
});
