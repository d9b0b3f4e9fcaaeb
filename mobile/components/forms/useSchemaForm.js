import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

/** A react-hook-form form, validated by the domain schema that the server also applies. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: standardSchemaResolver(schema), defaultValues });
}
