// Core's answer to "may this user do this here?", drawn: hidden, or disabled with the reason.
import type { Action } from "@walkthrough/core";
import type { ComponentProps, ReactNode } from "react";
import { Button, Column, DetailHeader, EmptyState, ListHeader, Screen, Text } from "@/components";
import { useAccess } from "@/data";

interface ButtonProps extends ComponentProps<typeof Button> {
  action: Action;
  /** Why a permitted action can't be done to this record just now. */
  obstacle?: string | null;
}

export function GuardedButton({ action, obstacle, ...button }: ButtonProps) {
  const denied = useAccess(action);
  if (denied && denied.code !== "unsupported") return null;
  const reason = denied?.reason ?? obstacle;
  if (!reason) return <Button {...button} />;
  return (
    <Column gap="xs">
      <Button {...button} kind="secondary" disabled accessibilityHint={reason} />
      <Text variant="caption" centered>
        {reason}
      </Text>
    </Column>
  );
}

interface ScreenProps {
  action: Action;
  title: string;
  /** A tab has no Back button. */
  tab?: boolean;
  children: ReactNode;
}

/** A tab or a link can lead anywhere, so a screen that is not for this user says why. */
export function GuardedScreen({ action, title, tab, children }: ScreenProps) {
  const denied = useAccess(action);
  if (!denied) return children;
  const Header = tab ? ListHeader : DetailHeader;
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState
        icon="lock-closed-outline"
        title={denied.reason}
        help="Your administrator can change this."
      />
    </Screen>
  );
}
