// The public fields of fmsB's records that we use, joined with the assumed ones.
import { z } from "zod";
import { ifReadable, integer, ref, text, unitNumber } from "../values";
import { ledgerFigures, unitExtras } from "./assumed";

const identified = z.object({ id: ref });

export const deletedRow = identified.extend({ deleted: z.literal(true) });

export const unitRow = identified
  .extend({
    name: unitNumber,
    size: text.catch(""),
    floor: ifReadable(integer),
    status: z.enum(["vacant", "occupied", "reserved"]),
    rentable: z.boolean(),
    deleted: z.boolean().nullish(),
    current_tenant_id: ref.nullish(),
    current_ledger_id: ref.nullish(),
  })
  .and(unitExtras);

export const tenantRow = identified
  .extend({
    first_name: text.nullable(),
    last_name: text.nullable(),
    is_business: z.boolean().catch(false),
    business_name: ifReadable(text),
    phone_numbers: z
      .array(z.object({ number: ifReadable(text), primary: z.boolean().catch(false) }))
      .catch([]),
  })
  .transform((tenant) => {
    const person = `${tenant.first_name ?? ""} ${tenant.last_name ?? ""}`.trim();
    const phones = tenant.phone_numbers.filter((phone) => phone.number);
    return {
      id: tenant.id,
      name: (tenant.is_business && tenant.business_name) || person || tenant.business_name || null,
      phone: (phones.find((phone) => phone.primary) ?? phones[0])?.number ?? null,
    };
  });

export const ledgerRow = identified.extend({ tenant: ifReadable(tenantRow) }).and(ledgerFigures);

export type UnitRow = z.infer<typeof unitRow>;
export type LedgerRow = z.infer<typeof ledgerRow>;
export type TenantRow = z.infer<typeof tenantRow>;
