// A search box that reports its text once typing pauses.
import { memo, use, useState } from "react";
import { TextInput, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { fonts, radius, size, space, themedStyles, usePalette } from "@/theme";
import { Icon } from "./icon";
import { TextScaleLimit } from "./pinned";
import { Touchable } from "./touchable";

const PAUSE_MS = 150;

interface Props {
  /** Both the placeholder and the name that screen readers give the field. */
  label: string;
  onSearch: (text: string) => void;
  onEnter?: (text: string) => void;
  autoFocus?: boolean;
  testID?: string;
}

export const SearchField = memo(function SearchField({
  label,
  onSearch,
  onEnter,
  ...input
}: Props) {
  const styles = useStyles();
  const { muted, dark } = usePalette();
  const [text, setText] = useState("");
  const search = useDebouncedCallback(onSearch, PAUSE_MS);

  function change(next: string) {
    setText(next);
    search(next);
    if (next === "") search.flush();
  }

  function enter() {
    search.flush();
    onEnter?.(text);
  }

  return (
    <View style={styles.box}>
      <TextInput
        {...input}
        maxFontSizeMultiplier={use(TextScaleLimit)}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        keyboardAppearance={dark ? "dark" : "light"}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={change}
        onSubmitEditing={enter}
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="search" />
      </View>
      {text !== "" && (
        <Touchable aria-label="Clear search" onPress={() => change("")} style={styles.clear}>
          <Icon name="close-circle" />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ card, border, text }) => ({
  box: { justifyContent: "center" },
  input: {
    minHeight: size.target,
    paddingHorizontal: 44,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: card,
    color: text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  lens: { position: "absolute", left: 14, pointerEvents: "none" },
  clear: { position: "absolute", right: 0, alignItems: "center", justifyContent: "center" },
}));
