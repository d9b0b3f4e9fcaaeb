import { registerCsvRoutes } from "./csv/routes.js";
import { registerItemRoutes } from "./itemRoutes.js";
import { registerSectionRoutes } from "./sectionRoutes.js";

export function registerCatalogueRoutes(app, context) {
  registerSectionRoutes(app, context);
  registerItemRoutes(app, context);
  registerCsvRoutes(app, context);
}
