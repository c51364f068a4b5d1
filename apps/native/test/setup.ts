// Without Nitro, react-native-mmkv uses its own in-memory implementation.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("burnt", () => ({ toast: jest.fn(), alert: jest.fn(), dismissAllAlerts: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => require("node:crypto").randomUUID(),
}));
