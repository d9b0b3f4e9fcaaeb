export const colors = {
  primary: "#D14300",
  primaryText: "#B53A00",
  primaryTint: "#FFF0E5",
  primaryOnDark: "#FF7A2E",
  route: "#FA6205",
  mutedRoute: "#FDC9A8",

  text: "#1C1C1E",
  secondaryText: "#63636B",
  placeholder: "#74747C",
  textOnDark: "#FFFFFF",
  secondaryTextOnDark: "#A1A1AA",

  header: "#1C1C1E",
  headerControl: "#2C2C2E",
  tabBar: "#131315",
  activeTab: "rgba(255, 255, 255, 0.14)",
  background: "#F4F4F5",
  card: "#FFFFFF",
  border: "#E4E4E7",
  fieldBorder: "#8E8E96",
  backdrop: "rgba(19, 19, 21, 0.55)",

  success: "#047857",
  successTint: "#ECFDF5",
  successOnDark: "#34D399",
  switchOn: "#0EA472",
  warning: "#B45309",
  warningTint: "#FFF7ED",
  danger: "#C81E1E",
  dangerTint: "#FEF2F2",
  info: "#1D4ED8",
  infoTint: "#EFF6FF",
};

/** Pairs of text and background colours for badges, banners and icons. */
export const tones = {
  primary: { color: colors.primaryText, backgroundColor: colors.primaryTint },
  success: { color: colors.success, backgroundColor: colors.successTint },
  warning: { color: colors.warning, backgroundColor: colors.warningTint },
  danger: { color: colors.danger, backgroundColor: colors.dangerTint },
  info: { color: colors.info, backgroundColor: colors.infoTint },
  neutral: { color: colors.secondaryText, backgroundColor: colors.background },
  control: { color: colors.text, backgroundColor: colors.background },
  light: { color: colors.text, backgroundColor: colors.card },
  dark: { color: colors.textOnDark, backgroundColor: colors.headerControl },
  accentOnDark: { color: colors.primaryOnDark, backgroundColor: colors.headerControl },
  solid: { color: colors.textOnDark, backgroundColor: colors.primary },
};

export const fonts = {
  regular: "Montserrat-Regular",
  semiBold: "Montserrat-SemiBold",
  bold: "Montserrat-Bold",
  extraBold: "Montserrat-ExtraBold",
};

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 38, lineHeight: 46 },
  display: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  input: { fontFamily: fonts.semiBold, fontSize: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { inner: 16, card: 22, sheet: 28, header: 36, pill: 999 };

export const sizes = { button: 54, touchTarget: 48, tabBar: 72, tabBarMargin: 12 };

export const shadows = {
  card: { boxShadow: "0 1px 4px rgba(0, 0, 0, 0.05)" },
  floating: { boxShadow: "0 4px 14px rgba(0, 0, 0, 0.18)" },
  primary: { boxShadow: "0 6px 14px rgba(250, 98, 5, 0.3)" },
};
