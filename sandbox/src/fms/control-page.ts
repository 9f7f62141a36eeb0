// The page from which a person plays the front desk, or breaks an FMS.
import { html, page } from "../page";
import type { Controls } from "./controls";
import type { UnitEvent } from "./events";
import { faultsSchema } from "./faults";
import type { Connection, World } from "./world";

type UnitView = ReturnType<Controls["units"]>[number];

const BEHAVIOUR = html`<style>
    h2 {
      margin: 28px 0 8px;
      font-size: 1.2rem;
    }
    nav,
    form,
    .row {
      display: flex;
      flex-wrap: wrap;
      gap: 8px 16px;
      margin-top: 8px;
    }
    [aria-current] {
      color: inherit;
      font-weight: 700;
      text-decoration: none;
    }
    button,
    select,
    input {
      padding: 6px 10px;
      font: inherit;
    }
    .delinquent {
      color: #7a4a00;
    }
    .overlocked {
      color: #b3001b;
    }
  </style>
  <script>
    async function post(url, body) {
      const headers = { "content-type": "application/json" };
      const reply = await fetch(url, { method: "POST", headers, body });
      if (!reply.ok) alert((await reply.json()).message);
      location.reload();
    }
    addEventListener("click", ({ target: { dataset } }) => {
      if (dataset.body) post(dataset.url, dataset.body);
    });
    addEventListener("change", ({ target: { dataset, name, value } }) => {
      if (dataset.url) post(dataset.url, JSON.stringify({ [name]: value }));
    });
  </script>`;

const button = (label: string, url: string, body: object) =>
  html`<button data-url="${url}" data-body="${JSON.stringify(body)}">${label}</button>`;

function connectionCard({ id, system, sites, faults, calls }: Connection) {
  const choice = (name: keyof typeof faults, label: string, values: (string | number)[]) => {
    const options = values.map(
      (value) => html`<option ${value === faults[name] ? "selected" : ""}>${value}</option>`,
    );
    const select = html`<select name="${name}" data-url="/api/connections/${id}">
      ${options}
    </select>`;
    return html`<label>${label} ${select}</label>`;
  };
  return html`<section class="card" aria-label="${id}">
    <code>${id} · ${system} · ${calls} calls</code>
    <b>${sites.map((site) => site.spec.name).join(", ")}</b>
    <div class="row">
      ${choice("mode", "State", faultsSchema.shape.mode.options)}
      ${choice("delayMs", "Delay (ms)", [...new Set([0, 500, 5_000, 60_000, faults.delayMs])])}
      ${choice("nextWrite", "Next write", faultsSchema.shape.nextWrite.options)}
    </div>
  </section>`;
}

function unitCard(siteId: string, unit: UnitView) {
  const url = `/api/sites/${siteId}/units/${encodeURIComponent(unit.number)}`;
  const event = (label: string, type: UnitEvent["type"]) => button(label, url, { type });
  const rented = [
    unit.daysLate > 0 ? event("Pay", "pay") : event("Fall behind", "fall-behind"),
    unit.overlocked ? event("Remove overlock", "remove-overlock") : event("Overlock", "overlock"),
    event("Move out", "move-out"),
  ];
  const debt = unit.daysLate > 0 ? ` · $${unit.balance} · days late: ${unit.daysLate}` : "";
  return html`<section class="card" aria-label="${unit.number}">
    <b>${unit.number}</b> <span class="${unit.status}">${unit.status}</span>
    <small>${unit.tenant ?? ""}${debt}</small>
    ${unit.notes.map((note) => html`<small>${note}</small>`)}
    <div class="row">${unit.tenant ? rented : event("Move in", "move-in")}</div>
  </section>`;
}

function taskSection(siteId: string, controls: Controls) {
  const url = `/api/sites/${siteId}/tasks`;
  const cards = controls.tasks(siteId).map(({ title, completedAt }) => {
    const state = completedAt ? "Completed" : button("Complete", url, { title, complete: true });
    return html`<div class="card">
      <b>${title}</b>
      <div class="row">${state}</div>
    </div>`;
  });
  return html`<h2>Tasks</h2>
    <label>New task <input name="title" data-url="${url}" placeholder="Type, then Enter" /></label>
    ${cards}`;
}

export function controlPage(
  world: World,
  controls: Controls,
  query: { site?: string; find?: string },
) {
  const specs = world.sites.map((site) => site.spec);
  const site = specs.find(({ id }) => id === query.site) ?? specs[0];
  if (!site) return page("FMS simulators", html`<p>No sites are simulated.</p>`);
  const find = String(query.find ?? "").trim();
  const matches = ({ number, status, tenant, daysLate, overlocked }: UnitView) =>
    find
      ? `${number} ${status} ${tenant ?? ""}`.toLowerCase().includes(find.toLowerCase())
      : daysLate > 0 || overlocked;
  const units = controls.units(site.id).filter(matches);
  const links = specs.map(
    ({ id, name }) =>
      html`<a href="?site=${id}" ${id === site.id ? "aria-current=page" : ""}>${name}</a>`,
  );
  return page(
    "FMS simulators",
    html`${BEHAVIOUR}
      <p>
        Change something here, then pull to refresh in the app. Every name and number is made up.
      </p>
      <h2>Connections</h2>
      ${world.connections.map(connectionCard)}
      <h2>Front desk</h2>
      <nav>${links}</nav>
      <form>
        <input type="hidden" name="site" value="${site.id}" />
        <label>Unit, tenant or status <input type="search" name="find" value="${find}" /></label>
        <button>Find</button>
      </form>
      <p>${units.length} ${find ? "found" : "late or overlocked"}</p>
      ${units.map((unit) => unitCard(site.id, unit))}
      ${site.system === "fmsB" ? taskSection(site.id, controls) : ""}`,
  );
}
