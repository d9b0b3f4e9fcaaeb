import App from "@kawo/mobile/App.js";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { OverlayHost } from "./overlays/OverlayHost.js";

// `require` evaluates only the chosen module. Leaflet throws on a phone, and react-native-maps in a browser.
const { services } = Platform.OS === "web" ? require("./browser/services.js") : require("./phone/services.js");

function DevelopmentApp() {
  return (
    <>
      <App services={services} />
      <OverlayHost />
    </>
  );
}

registerRootComponent(DevelopmentApp);
