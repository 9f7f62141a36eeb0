// The operations of the fmsA simulator, by service.
import { accountOf, isRented, secretsOf, type RentedUnit, type Site } from "./site";
import type { Tables } from "./soap-xml";

interface Call {
  site: Site;
  today: number;
  parameter(name: string): string | undefined;
  save(): void;
}

export const returnCode = (code: number, message: string): Tables => ({
  RT: [{ Ret_Code: code, Ret_Msg: message }],
});

export const locationCode = (site: Site) => `L-${site.spec.id}`;

/** Midnight at the vendor's data centre, which is another day at some sites. */
function paidThrough(unit: RentedUnit, today: number) {
  const date = unit.oddity === "no-date" ? "1900-01-01" : accountOf(unit, today).paidThrough;
  return `${date}T00:00:00+10:00`;
}

const rentedUnits = (site: Site) => site.units.filter(isRented);

const tenantOfLedger = ({ site, parameter }: Call) =>
  rentedUnits(site).find(({ rental }) => String(rental.key) === parameter("iLedgerID"))?.rental
    .tenant;

const callCenter: Service = {
  SiteInformation: ({ site }) => ({
    Table: [{ sLocationCode: locationCode(site), sSiteName: site.spec.name }],
  }),

  UnitsInformation_v3({ site, parameter }) {
    const since = parameter("lngLastTimePolled");
    if (!/^\d{1,18}$/.test(since ?? "")) return returnCode(-2, "Invalid lngLastTimePolled");
    // .NET ticks: tenths of a microsecond since the year 1.
    const changed = BigInt(Date.parse(site.changedAt)) * 10_000n + 621_355_968_000_000_000n;
    const withHidden = parameter("bReturnExcludedFromWebsiteUnits") === "true";
    const units = site.units.filter(
      (unit) => !unit.deleted && (unit.rentable || withHidden) && changed > BigInt(since ?? 0),
    );
    return {
      RT: [{ Ret_Code: 1, Ret_Msg: String(changed) }],
      Table: units.map((unit) => ({
        UnitID: unit.key,
        sUnitName: unit.number,
        dcWidth: unit.width.toFixed(4),
        dcLength: unit.length.toFixed(4),
        iFloor: unit.floor,
        bRented: unit.garbled ? "perhaps" : isRented(unit),
        bRentable: unit.rentable && unit.oddity !== "not-rentable",
      })),
    };
  },

  GateAccessData: ({ site }) => ({
    Table: rentedUnits(site)
      .filter((unit) => unit.oddity !== "unlisted")
      .map(({ key, overlocked, rental }) => ({
        UnitID: key,
        bOverlocked: overlocked,
        sAccessCode: secretsOf(rental.tenant).gateCode,
      })),
  }),

  LedgersByTenantID({ site, today, parameter }) {
    const tenantKey = Number(parameter("sTenantID"));
    const units = site.units.filter(
      (unit): unit is RentedUnit => isRented(unit) && unit.rental.tenant.key === tenantKey,
    );
    const total = units.reduce((sum, unit) => sum + Number(accountOf(unit, today).balance), 0);
    return {
      Ledgers: units.map((unit) => {
        const { key, tenant } = unit.rental;
        const secrets = secretsOf(tenant);
        return {
          LedgerID: key,
          sUnitName: unit.number,
          [tenant.business ? "sPhone" : "sMobile"]: tenant.phone,
          dPaidThru: paidThrough(unit, today),
          dcChargeBalance: accountOf(unit, today).balance,
          dcTotalDue: total.toFixed(4),
          bOverlocked: unit.overlocked,
          sSSN: secrets.ssn,
          sLicense: secrets.licence,
          sAccessCode: secrets.gateCode,
        };
      }),
    };
  },

  TenantNoteInsert_v2(call) {
    const tenant = tenantOfLedger(call);
    const text = call.parameter("sNote");
    if (!tenant) return returnCode(-3, "Invalid ledger");
    if (!text || !call.parameter("iNoteType")) return returnCode(-2, "Note and type are required");
    call.site.notes.push({ tenantKey: tenant.key, text });
    call.save();
    return returnCode(call.site.notes.length, "");
  },

  TenantNotesRetrieve(call) {
    const tenant = tenantOfLedger(call);
    if (!tenant) return returnCode(-3, "Invalid ledger");
    const notes = call.site.notes.filter((note) => note.tenantKey === tenant.key);
    return { Table: notes.map((note) => ({ sNote: note.text })) };
  },
};

const reporting: Service = {
  RentRoll({ site, today, parameter }) {
    if (!parameter("dReportDateStart") || !parameter("dReportDateEnd")) {
      return returnCode(-2, "Report dates are required");
    }
    const units = site.units.filter((unit) => !unit.deleted);
    if (units.length === 0) return returnCode(-1, "No rows");
    return {
      // The table that a client wants is not the first.
      Summary: [{ iUnits: units.length }],
      RentRoll: units.map((unit) => ({
        UnitID: unit.key,
        iWalkThruOrder: unit.walkOrder,
        ...(isRented(unit) && {
          LedgerID: unit.rental.key,
          TenantID: unit.rental.tenant.key,
          sTenant: unit.rental.tenant.business
            ? undefined
            : `${unit.rental.tenant.firstName} ${unit.rental.tenant.lastName}`,
          sCompany: unit.rental.tenant.business,
          dPaidThru: paidThrough(unit, today),
        }),
      })),
    };
  },
};

type Service = Record<string, (call: Call) => Tables>;

export const SERVICES: Record<string, Service> = {
  CallCenterWs: callCenter,
  ReportingWs: reporting,
};
