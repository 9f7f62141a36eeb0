// A rented unit's hold and contact log, with the ways to call, log a contact and set a hold.
import { formatDateTime, type Unit } from "@walkthrough/core";
import { useState } from "react";
import { GuardedButton } from "@/access/guarded";
import { askToConfirm, Banner, Button, FieldError, SectionTitle } from "@/components";
import { useAccess, useActions, useFacility } from "@/data";
import { ButtonPair } from "@/forms/button-pair";
import { useCommand } from "@/forms/use-command";
import { Capped } from "@/lists";
import { ActionRow } from "./action-row";
import { ContactSheet } from "./contact-sheet";
import { callTenant, contactsOf } from "./contacts";
import { HoldSheet } from "./hold-sheet";
import { rentalOf } from "./rental";

export function FollowUp({ unit }: { unit: Unit }) {
  const denied = useAccess("delinquency");
  const contacts = contactsOf(unit, useActions(unit.id));
  // The unit as it was on opening, so that a move-in meanwhile can't redirect what is being typed.
  const [sheet, setSheet] = useState<{ kind: "contact" | "hold"; unit: Unit } | null>(null);
  const close = () => setSheet(null);
  const { tenantPhone } = unit;
  if (denied?.code === "forbidden") return <Hold unit={unit} />;
  return (
    <>
      <SectionTitle>Tenant follow-up</SectionTitle>
      <Hold unit={unit} />
      {tenantPhone ? (
        <Button
          kind="secondary"
          icon="call-outline"
          label={`Call ${tenantPhone}`}
          onPress={() => callTenant(tenantPhone)}
        />
      ) : null}
      <ButtonPair>
        <GuardedButton
          action="delinquency"
          kind="secondary"
          icon="chatbubble-ellipses-outline"
          label="Log contact"
          onPress={() => setSheet({ kind: "contact", unit })}
        />
        {!denied && !unit.hold && (
          <Button
            kind="secondary"
            icon="hand-left-outline"
            label="Put on hold"
            onPress={() => setSheet({ kind: "hold", unit })}
          />
        )}
      </ButtonPair>
      <Capped title="Contact log" items={contacts}>
        {(action) => <ActionRow action={action} />}
      </Capped>
      {sheet?.kind === "contact" && <ContactSheet unit={sheet.unit} onClose={close} />}
      {sheet?.kind === "hold" && <HoldSheet unit={sheet.unit} onClose={close} />}
    </>
  );
}

function Hold({ unit }: { unit: Unit }) {
  const { timezone } = useFacility();
  const mayClear = !useAccess("clearHold");
  const form = useCommand();
  if (!unit.hold) return null;
  const { reason, setByName, setAt } = unit.hold;

  async function clear() {
    const sure = await askToConfirm({
      title: `Clear the hold on ${unit.tenantName ?? unit.number}?`,
      message: "Their units can then be overlocked again.",
      details: [`Reason for the hold: ${reason}`],
      confirmLabel: "Clear hold",
      destructive: true,
    });
    if (sure) await form.send("hold.clear", rentalOf(unit));
  }

  return (
    <>
      <Banner
        tone="violet"
        icon="hand-left"
        title={`On hold: ${reason}`}
        message={`${setByName} · ${formatDateTime(setAt, timezone)}`}
        action={mayClear ? { label: "Clear hold", onPress: clear } : undefined}
      />
      {form.failure ? <FieldError>{form.failure}</FieldError> : null}
    </>
  );
}
