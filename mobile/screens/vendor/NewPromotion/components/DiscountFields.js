import { useState } from "react";
import { useWatch } from "react-hook-form";
import { IntegerField, MoneyField } from "../../../../components/forms/index.js";
import { Chips } from "../../../../components/ui/index.js";

const TYPE_OPTIONS = [
  { value: "percent", label: "% off" },
  { value: "fixed", label: "₦ off" },
  { value: "freeDelivery", label: "Free delivery" },
];

export function DiscountFields({ form: { control, getValues, setValue, clearErrors } }) {
  const type = useWatch({ control, name: "type" });
  // `value` is a percentage for one type and kobo for another, so each type keeps its own.
  const [valuesByType, setValuesByType] = useState({ percent: null, fixed: null, freeDelivery: 0 });

  function changeType(newType) {
    const newValuesByType = { ...valuesByType, [type]: getValues("value") };
    setValuesByType(newValuesByType);
    setValue("type", newType, { shouldDirty: true });
    setValue("value", newValuesByType[newType], { shouldDirty: true });
    clearErrors("value");
  }

  return (
    <>
      <Chips options={TYPE_OPTIONS} value={type} onChange={changeType} isScrollable />
      {type === "percent" && <IntegerField control={control} name="value" label="Percent off" placeholder="1 to 100" />}
      {type === "fixed" && <MoneyField control={control} name="value" label="Amount off" />}
    </>
  );
}
