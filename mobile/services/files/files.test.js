import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { files } from "./files.js";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

/** Returns the mocked manipulator context. */
function mockPickedPhoto({ launchPicker = launchImageLibraryAsync, width = 4000, height = 3000 } = {}) {
  launchPicker.mockResolvedValueOnce({ canceled: false, assets: [{ uri: "file:///original.heic", width, height }] });
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///resized.${format}` }), release() {} };
  const context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

describe("pickPhoto", () => {
  test.each([
    ["library", launchImageLibraryAsync],
    ["camera", launchCameraAsync],
  ])("resolves to a JPEG upload from the %s", async (source, launchPicker) => {
    mockPickedPhoto({ launchPicker });

    expect(await files.pickPhoto(source)).toEqual({
      upload: { uri: "file:///resized.jpeg", name: "photo.jpg", type: "image/jpeg" },
    });
  });

  test.each([
    [{ width: 4000, height: 3000 }, [{ width: 1200 }]],
    [{ width: 1000, height: 4000 }, [{ height: 1200 }]],
    [{ width: 800, height: 600 }, []],
  ])("resizes %j with %j", async (size, expectedResizes) => {
    const context = mockPickedPhoto(size);

    await files.pickPhoto("library");

    expect(context.resize.mock.calls.flat()).toEqual(expectedResizes);
  });

  test("resolves to null when cancelled", async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await files.pickPhoto("library")).toBeNull();
  });

  test("rejects with a message for the user when the camera permission is denied", async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await expect(files.pickPhoto("camera")).rejects.toThrow("Allow Kawo to use the camera");
  });

  test("rejects with a message for the user when the image cannot be decoded", async () => {
    mockPickedPhoto().renderAsync.mockRejectedValue(new Error("Loading bitmap failed"));

    await expect(files.pickPhoto("library")).rejects.toThrow("We couldn't open that photo.");
  });
});

describe("pickCsv", () => {
  test("resolves to the file's name, size and upload", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///1.csv", name: "items.csv", size: 2048 }] });

    expect(await files.pickCsv()).toEqual({
      name: "items.csv",
      sizeBytes: 2048,
      upload: { uri: "file:///1.csv", name: "items.csv", type: "text/csv" },
    });
  });

  test("resolves to null when cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickCsv()).toBeNull();
  });
});

describe("shareTextFile", () => {
  test("shares a file that contains the text", async () => {
    await files.shareTextFile({ name: "items.csv", text: "Name,Price", mimeType: "text/csv" });

    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("Name,Price");
  });

  test("replaces a path separator in the name", async () => {
    await files.shareTextFile({ name: "24/7 Mart.csv", text: "", mimeType: "text/csv" });

    expect(shareAsync.mock.lastCall[0]).toMatch(/\/24-7-Mart\.csv$/);
  });
});
