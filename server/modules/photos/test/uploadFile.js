import sharp from "sharp";

/** Posts the text or bytes `content` as a multipart file, and returns `{ statusCode, body }`. */
export function uploadFile(client, url, content) {
  const formData = new FormData();
  formData.append("file", new Blob([content]), "upload");
  return client.request("POST", url, formData);
}

export function createImage({ width = 1200, height = 900 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: "#D14300" } });
}

/** Uploads a small photo and returns its `{ id, photoUrl }`. */
export async function uploadPhoto(client) {
  const { body } = await uploadFile(client, "/vendor/photos", await createImage().jpeg().toBuffer());
  return body;
}
