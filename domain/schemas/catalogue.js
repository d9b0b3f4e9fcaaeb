import * as z from "zod";
import {
  createAmountSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from "./fields.js";

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const CSV_TOO_LARGE_MESSAGE = "This file is larger than 5 MB. Split it into smaller files.";
export const MAX_ITEM_COUNT = 20_000;
export const MAX_OPTION_GROUP_COUNT = 10;
export const MAX_CHOICE_COUNT = 30;

/** `normalize` takes quadratic time on a run of combining marks, so a run is first cut to Unicode's limit of 30. */
function normalizeText(text, form) {
  return text.replace(/(\p{M}{30})\p{M}+/gu, "$1").normalize(form);
}

/** Returns the key under which two catalogue names are the same: it ignores case, spacing and the style of quotes. */
export function createNameKey(name) {
  return normalizeText(name, "NFKC")
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, " ")
    .trim();
}

/** A name on one line, without the repeated and zero-width spaces that pasted text brings. */
function createNameSchema(maxLength, emptyMessage) {
  return z
    .string()
    .overwrite((text) => normalizeText(text).replaceAll("\u200B", "").replace(/\s+/g, " "))
    .pipe(createRequiredTextSchema(maxLength, emptyMessage));
}

const descriptionSchema = z
  .string()
  .overwrite((text) => normalizeText(text).replace(/\r\n?/g, "\n"))
  .pipe(createOptionalTextSchema(500));

function checkOptionGroup({ minCount, maxCount, choices }, context) {
  const addIssue = (path, message) => context.addIssue({ code: "custom", path, message });
  if (minCount > choices.length) addIssue(["minCount"], "Add more choices, or lower this number.");
  if (maxCount < minCount) addIssue(["maxCount"], `Enter ${minCount} or more.`);

  const nameKeys = choices.map((choice) => createNameKey(choice.name));
  nameKeys.forEach((nameKey, index) => {
    if (nameKeys.indexOf(nameKey) < index) addIssue(["choices", index, "name"], "This choice is already listed.");
  });
}

/** A group or choice without an `id` is new, and the server gives it one. */
export const optionGroupSchema = z
  .object({
    id: z.string().optional(),
    name: createNameSchema(60, "Name this group, such as Protein."),
    minCount: createIntegerSchema(0, MAX_CHOICE_COUNT),
    maxCount: createIntegerSchema(1, MAX_CHOICE_COUNT),
    choices: z
      .array(
        z.object({
          id: z.string().optional(),
          name: createNameSchema(60, "Name this choice."),
          priceKobo: createAmountSchema(),
        }),
      )
      .min(1, "Add at least one choice.")
      .max(MAX_CHOICE_COUNT, `A group can have ${MAX_CHOICE_COUNT} choices.`),
  })
  .superRefine(checkOptionGroup);

export const sectionSchema = z.object({ name: createNameSchema(60, "Enter the section's name.") });

export const itemSchema = z.object({
  sectionId: z.uuid("Choose a section."),
  name: createNameSchema(120, "Enter the item's name."),
  description: descriptionSchema.default(""),
  priceKobo: createAmountSchema({ minKobo: 1_00 }),
  photoId: idSchema.nullable().default(null),
  inStock: z.boolean().default(true),
  options: z
    .array(optionGroupSchema)
    .max(MAX_OPTION_GROUP_COUNT, `An item can have ${MAX_OPTION_GROUP_COUNT} option groups.`)
    .default([]),
});

export const itemStockSchema = z.object({ inStock: z.boolean() });

/** Moves a section within the catalogue, or an item within its section. */
export const moveSchema = z.object({ direction: z.enum(["top", "up", "down", "bottom"]) });
