import { StyleSheet } from "react-native";
import { formatQuantity } from "../../utils/format.js";
import { QueryContent } from "../layout/index.js";
import { PriceBreakdown } from "../orders/PriceBreakdown.js";
import { Card, Text } from "../ui/index.js";

/** The cart's breakdown, faded while it is being priced again. */
export function QuoteCard({ query }) {
  return (
    <Card aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && styles.outdated}>
      <QueryContent query={query}>
        {(quote) => (
          <>
            <PriceBreakdown totals={quote} />
            <Text variant="caption">This is all you pay. You earn {formatQuantity(quote.earnedPoints, "point")}.</Text>
          </>
        )}
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5 },
});
