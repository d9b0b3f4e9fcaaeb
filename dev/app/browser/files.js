import { resizePhoto } from "@kawo/mobile/services/files/resizePhoto.js";

export const files = {
  async pickPhoto() {
    const file = await chooseFile("image/*");
    if (!file) return null;

    const originalUri = URL.createObjectURL(file);
    try {
      const { width, height } = await window.createImageBitmap(file);
      const uri = await resizePhoto({ uri: originalUri, width, height });
      const response = await fetch(uri);
      return { upload: new File([await response.blob()], "photo.jpg", { type: "image/jpeg" }) };
    } catch (error) {
      throw new Error("We couldn't open that photo. Choose another one.", { cause: error });
    } finally {
      URL.revokeObjectURL(originalUri);
    }
  },

  async pickCsv() {
    const file = await chooseFile(".csv,.tsv,.txt");
    return file ? { name: file.name, sizeBytes: file.size, upload: file } : null;
  },

  async shareTextFile({ name, text, mimeType }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

function chooseFile(acceptedTypes) {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = acceptedTypes;
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);

  return new Promise((resolve) => {
    function handleClose() {
      input.remove();
      resolve(input.files[0] ?? null);
    }
    input.addEventListener("change", handleClose);
    input.addEventListener("cancel", handleClose);
    input.click();
  });
}
