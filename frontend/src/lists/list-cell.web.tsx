// What holds one row of a list. Reused rows stand in the page in any order, so each tells the Tab
// key and screen readers its place. public/index.html has the rule that makes a browser heed it.
import { View, type ViewProps } from "react-native";
import type * as native from "./list-cell";

const MARK = { dataSet: { listCell: "" } };

function Cell({ index, style, ...rest }: ViewProps & { index: number }) {
  const place: object = { readingOrder: String(index) };
  return <View {...rest} {...MARK} style={[style, place]} />;
}

export const ListCell: typeof native.ListCell = Cell;
