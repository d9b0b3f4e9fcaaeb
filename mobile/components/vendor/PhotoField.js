import { useController } from "react-hook-form";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii } from "../../constants/theme.js";
import { usePhotoUpload } from "../../hooks/vendor/usePhotoUpload.js";
import { Card, Column, IconButton, Row, Text, Thumbnail } from "../ui/index.js";

const THUMBNAIL_SIZE = 80;

/** A form field whose value is the id of an uploaded photo, or null. `category` picks the icon shown without one. */
export function PhotoField({ control, name, label, category }) {
  const { value: photoId, onChange } = useController({ control, name }).field;
  const { pickAndUploadPhoto, isUploading } = usePhotoUpload(onChange);
  const pickerProps = { tone: "primary", requiresNetwork: true, disabled: isUploading };

  return (
    <Card>
      <Row>
        {isUploading ? (
          <ActivityIndicator aria-label="Uploading the photo" color={colors.primary} style={styles.spinner} />
        ) : (
          <Thumbnail photoUrl={photoId && `/photos/${photoId}`} category={category} size={THUMBNAIL_SIZE} />
        )}
        <Column grow gap="sm">
          <Text variant="strong">{label}</Text>
          <Row gap="sm">
            <IconButton
              icon="camera-outline"
              label="Take a photo"
              onPress={() => pickAndUploadPhoto("camera")}
              {...pickerProps}
            />
            <IconButton
              icon="image-outline"
              label="Choose a photo"
              onPress={() => pickAndUploadPhoto("library")}
              {...pickerProps}
            />
            {Boolean(photoId) && (
              <IconButton
                icon="trash-can-outline"
                label="Remove photo"
                disabled={isUploading}
                onPress={() => onChange(null)}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  spinner: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.inner,
    backgroundColor: colors.primaryTint,
  },
});
