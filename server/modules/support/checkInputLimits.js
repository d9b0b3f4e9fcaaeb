import { RequestError } from "../../http/errors.js";

/** Refuses `input` unless it passes `schema`, which was created from a locked order or ticket. */
export function checkInputLimits(schema, input) {
  const { error } = schema.safeParse(input);
  if (error) throw new RequestError(409, "input_not_allowed", error.issues[0].message);
}
