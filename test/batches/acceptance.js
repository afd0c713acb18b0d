// Imported first, so that its cleanup hook applies to every file.
import "@testing-library/react-native";
import { describeFiles } from "./describeFiles";

describeFiles((path) => path.startsWith("acceptance"));
