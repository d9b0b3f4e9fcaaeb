import { BackButton, EmptyState, Header } from "../../../../components/layout/index.js";
import { SearchField } from "../../../../components/ui/index.js";
import { useSearchText } from "../../../../hooks/shared/useSearchText.js";
import { ItemList } from "./ItemList.js";

export function MenuSearch({ vendor, onClose }) {
  const [text, setText, query] = useSearchText();
  return (
    <>
      <Header
        leading={<BackButton onPress={onClose} />}
        titleControl={<SearchField label={`Search ${vendor.name}`} autoFocus value={text} onChangeText={setText} />}
      />
      <ItemList
        vendor={vendor}
        filter={{ query }}
        emptyState={<EmptyState icon="magnify-close" title="Nothing found" message="Try another word." />}
      />
    </>
  );
}
