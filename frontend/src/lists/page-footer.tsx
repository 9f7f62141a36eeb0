// The end of a list that the server sends a page at a time.
import { StyleSheet } from "react-native";
import { Button, Column, Text } from "@/components";
import type { Paged } from "@/data";
import { space } from "@/theme";

export function PageFooter({ page }: { page: Paged<unknown> }) {
  const { items, status, hasMore, loadMore } = page;
  if (!items.length) return null;
  return (
    <Column style={styles.footer}>
      {status === "offline" && (
        <Text variant="caption" centered>
          The server can’t be reached, so this is only what the phone has.
        </Text>
      )}
      {hasMore && (
        <Button
          kind="secondary"
          size="compact"
          label="Show earlier"
          busy={status === "loading"}
          onPress={() => loadMore()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: space.md },
});
