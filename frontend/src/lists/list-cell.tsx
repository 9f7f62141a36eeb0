// What holds one row of a list. A phone reads rows in the order that it shows them.
import type { FlashListProps } from "@shopify/flash-list";

export const ListCell: FlashListProps<unknown>["CellRendererComponent"] = undefined;
