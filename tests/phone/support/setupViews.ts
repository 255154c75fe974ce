import { takeMoves, watchNativeParents } from "./nativeTree";

// Where React Native's own Jest mocks hide what a phone would do.

jest.mock("react-native/Libraries/Components/TextInput/TextInput", () => ({
  default: jest.requireActual("../../doubles/textInput").TextInput,
}));
jest.mock("react-native/Libraries/Components/TextInput/TextInputState", () => ({
  __esModule: true,
  default: jest.requireActual("../../doubles/textInput").TextInputState,
}));

watchNativeParents();
afterEach(() => expect(takeMoves()).toEqual([]));
