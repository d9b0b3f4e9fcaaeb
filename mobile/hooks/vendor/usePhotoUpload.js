import { createUploadRequest } from "../../api/createUploadRequest.js";
import { useApiMutation } from "../../api/useApiMutation.js";
import { useDialog } from "../../context/DialogContext.js";
import { useServices } from "../../context/ServicesContext.js";

/** `pickAndUploadPhoto(source)` opens the "camera" or the "library", uploads the photo and calls `onUpload(photoId)`. */
export function usePhotoUpload(onUpload) {
  const { files } = useServices();
  const dialog = useDialog();
  const uploadPhoto = useApiMutation({
    createRequest: (photo) => createUploadRequest("/vendor/photos", photo.upload),
    onSuccess: (photo) => onUpload(photo.id),
  });

  async function pickAndUploadPhoto(source) {
    try {
      const photo = await files.pickPhoto(source);
      if (photo) uploadPhoto.mutate(photo);
    } catch (error) {
      dialog.alert({ title: "No photo was added", message: error.message });
    }
  }

  return { pickAndUploadPhoto, isUploading: uploadPhoto.isPending };
}
