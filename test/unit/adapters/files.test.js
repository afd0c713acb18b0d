import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import { files } from "../../../src/adapters/files";

// jest-expo provides expo-file-system's own in-memory mock.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const pickContent = (content) => {
  const copy = new File(Paths.cache, "picker-copy.csv");
  copy.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "log.csv", uri: copy.uri }],
  });
  return files.pickFile();
};

const getLastSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test("a cancelled picker resolves to null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test("a picked file has its original name and its size in bytes", async () => {
  const file = await pickContent("Zoë");

  expect(file).toMatchObject({ name: "log.csv", size: 4 });
});

test("a byte range stops at the end of the file", async () => {
  const file = await pickContent(Uint8Array.of(1, 2, 3, 4));

  expect([...(await file.readBytes(2, 100))]).toEqual([3, 4]);
});

test("an output file is shared with its appended text and its MIME type", async () => {
  const file = await files.createOutputFile("runs.csv");

  await file.appendText("Driver\r\n");
  await file.appendText("Zoë");
  await file.share();

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/runs\.csv$/), {
    mimeType: "text/csv",
  });
  expect(await getLastSharedFile().text()).toBe("Driver\r\nZoë");
});

test("a new backup removes the previous one from the cache", async () => {
  await (await files.createOutputFile("first.json")).share();

  await files.createOutputFile("second.json");

  expect(getLastSharedFile().exists).toBe(false);
});

test("a captured view is shared as the bytes of its PNG", async () => {
  captureRef.mockResolvedValue("iVBORw==");

  await files.shareViewImage({ current: {} }, "slip.png");

  expect([...(await getLastSharedFile().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});
