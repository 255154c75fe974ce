import "../support/seed";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("../doubles/phoneStore"),
);

// What the providers' stores reach that needs a phone.
jest.mock("react-native-toast-message", () => ({ show() {}, hide() {} }));
jest.mock("../../services/device", () => ({ watchForeground: () => () => {} }));
