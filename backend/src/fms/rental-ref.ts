// A rental's reference names both tenant and ledger, so that a contact or a hold
// still finds its tenant after the unit has been let again.

export const rentalRefOf = (tenant: string, ledger: string) => `${tenant}/${ledger}`;

export const tenantOf = (rentalRef: string) => rentalRef.split("/")[0] ?? "";

export const ledgerOf = (rentalRef: string) => rentalRef.split("/")[1] ?? "";
