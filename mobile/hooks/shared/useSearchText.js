import { useEffect, useState } from "react";

const DEBOUNCE_MS = 300;

/** Returns `[text, setText, query]`, where `query` is the trimmed text once the user pauses. */
export function useSearchText() {
  const [text, setText] = useState("");
  const [query, setQuery] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return [text, setText, text === "" ? "" : query];
}
