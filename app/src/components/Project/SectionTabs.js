import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colours, MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

/** Underlined tabs at the foot of a StackHeader. They scroll where they do not fit. */
export default function SectionTabs({ labels, selectedLabel, onSelect }) {
  const scrollRef = useRef(null);

  function handleSelect(label, index) {
    if (index < labels.length / 2) scrollRef.current.scrollTo({ x: 0 });
    else scrollRef.current.scrollToEnd();
    onSelect(label);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {labels.map((label, index) => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => handleSelect(label, index)}
          >
            <AppText variant="label" weight="medium" colour={isSelected ? "blue" : "secondaryText"}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.edge, marginTop: -spacing.sm, marginBottom: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderBottomColor: colours.transparent,
  },
  selected: { borderBottomColor: colours.primary },
});
