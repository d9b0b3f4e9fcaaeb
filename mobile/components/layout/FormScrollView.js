import { useRef } from "react";
import { Platform, ScrollView, TextInput } from "react-native";
import { spacing } from "../../constants/theme.js";

/** A ScrollView that keeps the focused field in view when the keyboard makes it shorter. */
export function FormScrollView(props) {
  const scrollViewRef = useRef(null);
  const heightRef = useRef(0);

  function revealFocusedField(visibleHeight) {
    const scrollView = scrollViewRef.current;
    TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
      scrollView.scrollTo({ y: Math.max(y + height + spacing.xl - visibleHeight, 0) });
    });
  }

  // Android does this itself. iOS does it for single-line fields only.
  function handleLayout({ nativeEvent: { layout } }) {
    if (Platform.OS === "ios" && layout.height < heightRef.current) revealFocusedField(layout.height);
    heightRef.current = layout.height;
  }

  return <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={handleLayout} {...props} />;
}
