import { formatPhoneNumber, storeProfileSchema } from "@kawo/domain";
import { useIsMutating } from "@tanstack/react-query";
import { FormField, IntegerField, useSchemaForm } from "../../components/forms/index.js";
import { Header, Screen, ScrollContent } from "../../components/layout/index.js";
import { Button, CardList, ListRow } from "../../components/ui/index.js";
import { PhotoField } from "../../components/vendor/PhotoField.js";
import { useDiscardGuard } from "../../hooks/shared/useDiscardGuard.js";
import { useSaveStoreProfile, useVendorStore } from "../../hooks/vendor/useVendorStore.js";

export function StoreProfileScreen({ navigation }) {
  const { name, phone, prepMinutes, logoId, category, addressLine } = useVendorStore().data;
  const saveProfile = useSaveStoreProfile();
  // Also true during the logo's upload, which a save would otherwise lose.
  const isMutating = useIsMutating() > 0;
  const savedProfile = { name, phone: formatPhoneNumber(phone), prepMinutes, logoId };
  const { control, handleSubmit, formState } = useSchemaForm(storeProfileSchema, savedProfile);
  const closeScreen = useDiscardGuard(formState.isDirty);
  const submitProfile = handleSubmit((profile) => saveProfile.mutate(profile, { onSuccess: closeScreen }));

  return (
    <Screen
      header={<Header title="Shop profile" />}
      footer={<Button label="Save profile" requiresNetwork isPending={isMutating} onPress={submitProfile} />}
    >
      <ScrollContent>
        <PhotoField control={control} name="logoId" label="Logo" category={category} />
        <FormField control={control} name="name" label="Shop name" autoCapitalize="words" />
        <IntegerField
          control={control}
          name="prepMinutes"
          label="Usual prep time (minutes)"
          hint="Customers see this. You can change it for each order."
        />
        <FormField
          control={control}
          name="phone"
          label="Shop phone"
          inputMode="tel"
          hint="Customers don't see this number."
        />
        <CardList>
          <ListRow
            icon="map-marker-outline"
            title={addressLine}
            subtitle="Riders collect here. Ask support to change it."
            onPress={() => navigation.navigate("GetHelp", {})}
          />
        </CardList>
      </ScrollContent>
    </Screen>
  );
}
