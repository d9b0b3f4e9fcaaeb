import Constants from "expo-constants";
import { openURL } from "expo-linking";
import { Header, Screen, ScrollContent } from "../../components/layout/index.js";
import { Card, CardList, ListRow, SectionTitle, Text } from "../../components/ui/index.js";

const CREDITS = [
  {
    title: "Roads, streets and landmarks",
    subtitle: "© OpenStreetMap contributors, Open Database Licence",
    url: "https://www.openstreetmap.org/copyright",
  },
  { title: "Towns", subtitle: "GeoNames, CC BY 4.0", url: "https://www.geonames.org" },
  { title: "Montserrat typeface", subtitle: "SIL Open Font Licence 1.1", url: "https://openfontlicense.org" },
];

export function AboutScreen() {
  return (
    <Screen header={<Header title="About Kawo" subtitle={`Version ${Constants.expoConfig.version}`} />}>
      <ScrollContent>
        <Card>
          <Text>
            Kawo means “bring” in Hausa. We bring food, groceries, medicine and other goods from the shops near you. The
            total at checkout is all you pay.
          </Text>
        </Card>
        <SectionTitle>Credits</SectionTitle>
        <CardList>
          {CREDITS.map(({ url, ...credit }) => (
            <ListRow key={url} role="link" {...credit} onPress={() => openURL(url)} />
          ))}
        </CardList>
      </ScrollContent>
    </Screen>
  );
}
