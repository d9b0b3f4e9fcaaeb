import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../../../components/layout/index.js";

/** Explains an item list that is empty under `filters`. */
export function NoItems({ filters }) {
  const navigation = useNavigation();

  if (filters.query) {
    return <EmptyState icon="magnify" title="No matching items" message="Check the spelling, or try fewer words." />;
  }
  if (filters.inStock === false) {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title="Everything is in stock"
        message="Items that you switch off show here."
      />
    );
  }
  if (filters.sectionId) {
    return (
      <EmptyState
        icon="book-open-outline"
        title="This section is empty"
        message="Customers see it once you add an item."
      />
    );
  }
  return (
    <EmptyState
      icon="book-open-outline"
      title="Add what you sell"
      message="One by one, or all at once."
      action={{ variant: "secondary", label: "Import items", onPress: () => navigation.navigate("CatalogueImport") }}
    />
  );
}
