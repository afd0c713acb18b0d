// Imported first, so that its cleanup hook applies to every file.
import "@testing-library/react-native";
import { describeFiles } from "./describeFiles";

describeFiles((path) => path.startsWith("acceptance"));

// React's capture of a stack for each element takes a fifth of the time at 10 frames. jest-expo
// needs those only while modules load. For a full stack, run the failing file alone.
Error.stackTraceLimit = 3;

// React Native's mocked components retain the arguments of every render.
afterEach(() => jest.clearAllMocks());
