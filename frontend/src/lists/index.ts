// What the long lists share: virtual rows, refreshing, and a detail that opens beside or over them.
export { Capped } from "./capped";
export { CardList, RefreshButton } from "./card-list";
export { PageFooter } from "./page-footer";
export { NothingSelected, useSelection } from "./selection";
export { StatusRow } from "./status-row";
