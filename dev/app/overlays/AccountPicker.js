import { colors, radii, sizes, spacing, typography } from "@kawo/mobile/constants/theme.js";
import { useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, TextInput } from "react-native";
import { TEST_ACCOUNTS } from "../../accounts.js";
import { Overlay } from "./Overlay.js";
import { OverlayButton } from "./OverlayButton.js";

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Calls `onClose` with the chosen `{ email, name? }`, or with no argument when cancelled. */
export function AccountPicker({ onClose }) {
  const [emailText, setEmailText] = useState("");
  const [isInvalid, setIsInvalid] = useState(false);

  function submitEmail() {
    const email = emailText.trim().toLowerCase();
    if (EMAIL_PATTERN.test(email)) onClose(TEST_ACCOUNTS.find((account) => account.email === email) ?? { email });
    else setIsInvalid(true);
  }

  return (
    <Overlay title="Choose a test account" onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {TEST_ACCOUNTS.map((account) => (
          <Pressable
            key={account.email}
            role="button"
            onPress={() => onClose(account)}
            style={({ pressed }) => [styles.account, pressed && styles.pressedAccount]}
          >
            <Text style={styles.name}>{account.name}</Text>
            <Text style={styles.caption}>{account.description}</Text>
          </Pressable>
        ))}
        <Text style={styles.label}>Email</Text>
        <TextInput
          aria-label="Email"
          placeholder="Any other or new account"
          placeholderTextColor={colors.secondaryText}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={emailText}
          onChangeText={setEmailText}
          onSubmitEditing={submitEmail}
          style={styles.input}
        />
        {isInvalid && (
          <Text role="alert" style={styles.error}>
            Enter an address such as ada@example.com.
          </Text>
        )}
        <OverlayButton label="Continue" isPrimary onPress={submitEmail} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  account: { padding: spacing.md, borderRadius: radii.inner, backgroundColor: colors.background },
  pressedAccount: { backgroundColor: colors.primaryTint },
  name: { ...typography.strong, color: colors.text },
  caption: { ...typography.caption, color: colors.secondaryText },
  label: { ...typography.label, marginTop: spacing.sm, color: colors.secondaryText },
  input: {
    ...typography.body,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.pill,
    color: colors.text,
  },
  error: { ...typography.caption, color: colors.danger },
});
