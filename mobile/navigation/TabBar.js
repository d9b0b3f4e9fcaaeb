import { StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "../components/ui/index.js";
import { colors, shadows, sizes, spacing } from "../constants/theme.js";

/** The floating tab bar of every role. A tab's `icon` option names an icon that also has an outline variant. */
export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { bottom: insets.bottom + sizes.tabBarMargin }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.textOnDark : colors.secondaryTextOnDark;
        const { icon } = descriptors[route.key].options;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    height: sizes.tabBar,
    padding: 7,
    borderRadius: 32,
    backgroundColor: colors.tabBar,
    ...shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: 26,
    overflow: "hidden",
  },
  selectedTab: { backgroundColor: colors.activeTab },
});
