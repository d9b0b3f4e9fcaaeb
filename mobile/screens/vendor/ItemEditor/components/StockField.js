import { useController } from "react-hook-form";
import { CardList, ListRow, Toggle } from "../../../../components/ui/index.js";

export function StockField({ control }) {
  const { value: inStock, onChange } = useController({ control, name: "inStock" }).field;
  return (
    <CardList>
      <ListRow
        title="In stock"
        subtitle={inStock ? "Customers can order it" : "Customers see it but can't order it"}
        trailing={<Toggle label="In stock" value={inStock} onChange={onChange} />}
      />
    </CardList>
  );
}
