import { profileSchema } from "@kawo/domain";
import { ProfileFields } from "../../components/account/ProfileFields.js";
import { useSchemaForm } from "../../components/forms/index.js";
import { Header, Screen, ScrollContent } from "../../components/layout/index.js";
import { Button, IconButton } from "../../components/ui/index.js";
import { useSignOut, useUpdateProfile, useUser } from "../../hooks/shared/useAccount.js";

/** Asks a new user for their name and phone number. */
export function WelcomeScreen({ navigation }) {
  const user = useUser();
  const signOut = useSignOut();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useSchemaForm(profileSchema, { name: user.name, phone: "" });
  const saveProfile = handleSubmit((profile) => updateProfile.mutate(profile));

  return (
    <Screen
      header={
        <Header
          title="Welcome to Kawo"
          subtitle="Two details and you're in"
          leading={<IconButton icon="arrow-left" tone="dark" label="Use another account" onPress={signOut} />}
        />
      }
      footer={
        <Button label="Create account" requiresNetwork isPending={updateProfile.isPending} onPress={saveProfile} />
      }
    >
      <ScrollContent>
        <ProfileFields control={control} />
        <Button
          variant="plain"
          label={user.deletionRequestedAt ? "See your deletion request" : "Not joining? Delete my data"}
          onPress={() => navigation.navigate("DataDeletion")}
        />
      </ScrollContent>
    </Screen>
  );
}
