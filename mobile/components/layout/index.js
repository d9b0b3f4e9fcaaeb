export { BackButton } from "./BackButton.js";
export { EmptyState } from "./EmptyState.js";
export { Header } from "./Header.js";
export { QueryContent } from "./QueryContent.js";
export { QueryList } from "./QueryList.js";
export { Screen } from "./Screen.js";
export { ScrollContent } from "./ScrollContent.js";
export { Sheet } from "./Sheet.js";
