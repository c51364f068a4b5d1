// Without Nitro, react-native-mmkv uses its own in-memory implementation.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("burnt", () => ({ toast: jest.fn(), alert: jest.fn(), dismissAllAlerts: jest.fn() }));
// On the iOS preset too, so that getToastTitles reads every toast from burnt.
jest.mock("@/lib/error-toast", () => jest.requireActual("@/lib/error-toast.ts"));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
});
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock("expo-image-manipulator", () => require("./mocks/image-manipulator"));
jest.mock("socket.io-client", () => require("./mocks/network"));

globalThis.FormData = require("./mocks/form-data").TestFormData;
