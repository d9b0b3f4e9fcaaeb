import { useNavigation } from "@react-navigation/native";
import { ROLE_APPEARANCE } from "../../constants/labels.js";
import { useUser } from "../../hooks/shared/useAccount.js";
import { useApplications } from "../../hooks/shared/useApplications.js";
import { APPLICATION_TITLES } from "../partners/partnerText.js";
import { CardList, ListRow } from "../ui/index.js";

const ROWS = [
  { type: "vendor", screenName: "VendorApplication", subtitle: "Sell from your shop or kitchen" },
  { type: "rider", screenName: "RiderApplication", subtitle: "Earn with your bike or car" },
];

const PROPS_BY_STATUS = {
  pending: { icon: "clock-outline", tone: "warning", subtitle: "In review" },
  rejected: { icon: "alert-circle-outline", tone: "danger", subtitle: "Not approved. See why." },
};

/** A row for each partner role that the user does not hold, with where their application stands. */
export function ApplicationRows() {
  const navigation = useNavigation();
  const { roles } = useUser();
  const applications = useApplications().data;
  const rows = ROWS.filter(({ type }) => !roles.includes(type));
  if (rows.length === 0) return null;

  return (
    <CardList>
      {rows.map(({ type, screenName, subtitle }) => (
        <ListRow
          key={type}
          icon={ROLE_APPEARANCE[type].icon}
          title={APPLICATION_TITLES[type]}
          subtitle={subtitle}
          onPress={() => navigation.navigate(screenName)}
          {...PROPS_BY_STATUS[applications?.[type]?.status]}
        />
      ))}
    </CardList>
  );
}
