import { itemSchema } from "@kawo/domain";
import { useIsMutating } from "@tanstack/react-query";
import { FormField, MoneyField, useSchemaForm } from "../../../components/forms/index.js";
import { Header, Screen, ScrollContent } from "../../../components/layout/index.js";
import { Banner, Button, IconButton } from "../../../components/ui/index.js";
import { PhotoField } from "../../../components/vendor/PhotoField.js";
import { useDiscardGuard } from "../../../hooks/shared/useDiscardGuard.js";
import { useConfirmItemDeletion, useSaveItem } from "../../../hooks/vendor/useCatalogueItems.js";
import { useStoreCategory } from "../../../hooks/vendor/useStoreCategory.js";
import { OptionGroupsField } from "./components/OptionGroupsField.js";
import { SectionField } from "./components/SectionField.js";
import { StockField } from "./components/StockField.js";

const NEW_ITEM = { name: "", description: "", priceKobo: null, photoId: null, inStock: true, options: [] };

/** Edits `route.params.item`. An item without an `id` holds the initial values of a new one. */
export function ItemEditorScreen({ navigation, route }) {
  const item = { ...NEW_ITEM, ...route.params?.item };
  const isSaved = Boolean(item.id);
  const category = useStoreCategory();
  const { control, handleSubmit, setError, formState } = useSchemaForm(itemSchema, item);
  const closeScreen = useDiscardGuard(formState.isDirty);
  const confirmItemDeletion = useConfirmItemDeletion();
  const saveItem = useSaveItem(item.id, {
    onDuplicateName: ({ message }) => setError("name", { message }, { shouldFocus: true }),
  });
  // Saving during a photo's upload would save the item without that photo.
  const isMutating = useIsMutating() > 0;

  const submitItem = handleSubmit((values) => saveItem.mutate(values, { onSuccess: closeScreen }));
  const copyItem = () => navigation.replace("ItemEditor", { item: { ...item, id: undefined, name: "" } });
  const deleteButton = isSaved && (
    <IconButton
      icon="trash-can-outline"
      tone="dark"
      label="Delete item"
      requiresNetwork
      disabled={isMutating}
      onPress={() => confirmItemDeletion(item, closeScreen)}
    />
  );

  return (
    <Screen
      header={<Header title={isSaved ? "Edit item" : "New item"} trailing={deleteButton} />}
      footer={
        <Button
          label="Save item"
          requiresNetwork
          disabled={isMutating}
          isPending={saveItem.isPending}
          onPress={submitItem}
        />
      }
    >
      <ScrollContent>
        {category === "pharmacy" && <Banner tone="info" message="List only items that need no prescription." />}
        {/* First, because a phone with little memory can restart the app behind the camera and lose what was typed. */}
        <PhotoField control={control} name="photoId" label="Photo (optional)" category={category} />
        <SectionField control={control} />
        <FormField control={control} name="name" label="Name" />
        <MoneyField control={control} name="priceKobo" label="Price" />
        <FormField control={control} name="description" label="Description (optional)" multiline />
        <StockField control={control} />
        <OptionGroupsField control={control} />
        {isSaved && !formState.isDirty && (
          <Button variant="plain" icon="content-copy" label="Add a similar item" onPress={copyItem} />
        )}
      </ScrollContent>
    </Screen>
  );
}
