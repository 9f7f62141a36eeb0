// A record's statuses side by side, wrapping as they must.
import type { ViewProps } from "react-native";
import { Row, StatusCapsule, type Status } from "@/components";

export function StatusRow({ statuses, ...row }: ViewProps & { statuses: readonly Status[] }) {
  if (!statuses.length) return null;
  return (
    <Row wrap gap="xs" {...row}>
      {statuses.map((status) => (
        <StatusCapsule key={status.label} {...status} />
      ))}
    </Row>
  );
}
