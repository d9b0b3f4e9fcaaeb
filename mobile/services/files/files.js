import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { resizePhoto } from "./resizePhoto.js";

const PHOTO_PICKER_OPTIONS = { mediaTypes: ["images"] };
// Android file providers report a CSV file under any of these types.
const CSV_MIME_TYPES = ["text/*", "application/csv", "application/vnd.ms-excel", "application/octet-stream"];

/** The pickers resolve to null when cancelled. `upload` is the value for `formData.append("file", upload)`. */
export const files = {
  /** `source` is "library" or "camera". */
  async pickPhoto(source) {
    // The system's photo picker needs no permission.
    const result = source === "camera" ? await takePhoto() : await launchImageLibraryAsync(PHOTO_PICKER_OPTIONS);
    if (result.canceled) return null;

    try {
      const uri = await resizePhoto(result.assets[0]);
      return { upload: { uri, name: "photo.jpg", type: "image/jpeg" } };
    } catch (error) {
      throw new Error("We couldn't open that photo. Choose another one.", { cause: error });
    }
  },

  async pickCsv() {
    const result = await getDocumentAsync({ type: CSV_MIME_TYPES });
    if (result.canceled) return null;

    const { uri, name, size } = result.assets[0];
    return { name, sizeBytes: size ?? new File(uri).size, upload: { uri, name, type: "text/csv" } };
  },

  async shareTextFile({ name, text, mimeType }) {
    // A path separator in `name` would point to another directory.
    const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, "-"));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};

async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Error("Allow Kawo to use the camera in your phone's settings, or choose a saved photo.");
  return launchCameraAsync(PHOTO_PICKER_OPTIONS);
}
