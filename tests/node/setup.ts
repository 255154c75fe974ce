import "../support/seed";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("../doubles/phoneStore"),
);
