import { VENDOR_CATEGORIES } from "@kawo/domain";
import { Image } from "expo-image";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineBanner } from "../../components/feedback/OfflineBanner.js";
import { Banner, Button, Column, IconCircle, Row, Text } from "../../components/ui/index.js";
import { CATEGORY_APPEARANCE } from "../../constants/labels.js";
import { colors, radii, spacing } from "../../constants/theme.js";
import { useSignIn } from "../../hooks/shared/useAccount.js";

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.hero}>
        <Row>
          <Image alt="" source={require("../../assets/images/logo.png")} style={styles.logo} />
          <Text role="heading" variant="hero" color={colors.textOnDark}>
            Kawo
          </Text>
        </Row>
        <Text variant="display" color={colors.textOnDark}>
          Food, groceries and more, brought to your door.
        </Text>
        <Row>
          {VENDOR_CATEGORIES.map((category) => (
            <IconCircle key={category} icon={CATEGORY_APPEARANCE[category].icon} tone="accentOnDark" size={52} />
          ))}
        </Row>
      </ScrollView>
      <Column gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Text color={colors.secondaryText}>Watch your rider on the map, and pay by card, transfer or cash.</Text>
        {signIn.error && <Banner tone="danger" message={signIn.error.message} />}
        <Button
          icon="google"
          label="Continue with Google"
          requiresNetwork
          isPending={signIn.isPending}
          onPress={() => signIn.mutate()}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.header },
  hero: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, padding: spacing.xl },
  logo: { width: 64, height: 64 },
  panel: {
    padding: spacing.xl,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.card,
  },
});
