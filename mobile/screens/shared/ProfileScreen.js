import { formatPhoneNumber, profileSchema } from "@kawo/domain";
import { ProfileFields } from "../../components/account/ProfileFields.js";
import { useSchemaForm } from "../../components/forms/index.js";
import { Header, Screen, ScrollContent } from "../../components/layout/index.js";
import { Button, Text } from "../../components/ui/index.js";
import { useUpdateProfile, useUser } from "../../hooks/shared/useAccount.js";
import { useDiscardGuard } from "../../hooks/shared/useDiscardGuard.js";

export function ProfileScreen() {
  const { name, phone, email } = useUser();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useSchemaForm(profileSchema, { name, phone: formatPhoneNumber(phone) });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const saveProfile = handleSubmit((profile) => updateProfile.mutate(profile, { onSuccess: closeScreen }));

  return (
    <Screen
      header={<Header title="Profile" />}
      footer={<Button label="Save" requiresNetwork isPending={updateProfile.isPending} onPress={saveProfile} />}
    >
      <ScrollContent>
        <ProfileFields control={control} />
        <Text variant="caption">Signed in with Google as {email}.</Text>
      </ScrollContent>
    </Screen>
  );
}
