// The page from which a person plays the front desk, or breaks an FMS.
import type { Controls } from "./controls";
import type { UnitEvent } from "./events";
import { faultsSchema } from "./faults";
import { escapeXml as text } from "./soap-xml";
import type { Connection, World } from "./world";

type UnitView = ReturnType<Controls["units"]>[number];

const STYLE = `
  :root { color-scheme: dark; font: 15px/1.5 system-ui, sans-serif; background: #07070f; color: #fff }
  body { max-width: 62rem; margin: 2rem auto; padding: 0 1rem }
  h2 { margin-top: 2.5rem } p, th { color: #a5a5b5 } a { color: #00ff88 }
  nav { display: flex; flex-wrap: wrap; gap: 1.25rem } [aria-current] { color: #fff; font-weight: 700 }
  section { overflow-x: auto } table { width: 100%; border-collapse: collapse }
  th, td { padding: .4rem .75rem .4rem 0; text-align: left; border-bottom: 1px solid #23233a }
  button, select, input { font: inherit; padding: .3rem .7rem; border: 1px solid #55556f; border-radius: 8px; background: #14142a }
  button { cursor: pointer } button:hover { border-color: #00ff88 } form { margin: 1rem 0 }
  .delinquent { color: #ffb84a } .overlocked { color: #ff7777 }`;

const SCRIPT = `
  async function post(url, body) {
    const headers = { "content-type": "application/json" };
    const reply = await fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
    if (!reply.ok) alert((await reply.json()).message);
    location.reload();
  }
  addEventListener("click", ({ target: { dataset } }) => dataset.body && post(dataset.url, JSON.parse(dataset.body)));
  addEventListener("change", ({ target }) => target.dataset.url && post(target.dataset.url, { [target.name]: target.value }));`;

const table = (headings: string[], rows: string[][]) =>
  `<section><table><tr>${headings.map((heading) => `<th>${heading}`).join("")}${rows
    .map((cells) => `<tr>${cells.map((cell) => `<td>${cell}`).join("")}`)
    .join("")}</table></section>`;

const button = (label: string, url: string, body: object) =>
  `<button data-url="${text(url)}" data-body="${text(JSON.stringify(body))}">${label}</button>`;

function connectionRow({ id, system, sites, faults, calls }: Connection) {
  const choice = (name: keyof typeof faults, label: string, values: (string | number)[]) =>
    `<select name="${name}" aria-label="${label} of ${text(id)}" data-url="/api/connections/${text(id)}">${values
      .map((value) => `<option${value === faults[name] ? " selected" : ""}>${value}`)
      .join("")}</select>`;
  return [
    `${text(id)} (${system})`,
    text(sites.map((site) => site.spec.name).join(", ")),
    choice("mode", "State", faultsSchema.shape.mode.options),
    choice("delayMs", "Delay", [...new Set([0, 500, 5_000, 60_000, faults.delayMs])]),
    choice("nextWrite", "Next write", faultsSchema.shape.nextWrite.options),
    String(calls),
  ];
}

function unitRow(siteId: string, unit: UnitView) {
  const url = `/api/sites/${siteId}/units/${encodeURIComponent(unit.number)}`;
  const event = (label: string, type: UnitEvent["type"]) => button(label, url, { type });
  const rented = [
    unit.daysLate > 0 ? event("Pay", "pay") : event("Fall behind", "fall-behind"),
    unit.overlocked ? event("Remove overlock", "remove-overlock") : event("Overlock", "overlock"),
    event("Move out", "move-out"),
  ];
  return [
    text(unit.number),
    `<span class="${unit.status}">${unit.status}</span>`,
    [unit.tenant ?? "", ...unit.notes].map(text).join("<br>"),
    unit.daysLate > 0 ? `$${unit.balance}, ${unit.daysLate} d` : "",
    unit.tenant ? rented.join(" ") : event("Move in", "move-in"),
  ];
}

function taskSection(siteId: string, controls: Controls) {
  const url = `/api/sites/${siteId}/tasks`;
  const rows = controls
    .tasks(siteId)
    .map(({ title, completedAt }) => [
      text(title),
      completedAt ? "Complete" : button("Complete", url, { title, complete: true }),
    ]);
  return `<h2>Tasks</h2>${table(["Task", "State"], rows)}
    <p><label>New task <input name="title" data-url="${url}" placeholder="Type, then Enter"></label>`;
}

export function controlPage(
  world: World,
  controls: Controls,
  query: { site?: string; find?: string },
) {
  const specs = world.sites.map((site) => site.spec);
  const site = specs.find(({ id }) => id === query.site) ?? specs[0];
  if (!site) return "No sites are simulated.";
  const find = String(query.find ?? "").trim();
  const matches = (unit: UnitView) =>
    find
      ? `${unit.number} ${unit.status} ${unit.tenant ?? ""}`
          .toLowerCase()
          .includes(find.toLowerCase())
      : unit.daysLate > 0 || unit.overlocked;
  const units = controls.units(site.id).filter(matches);
  const links = specs.map(
    ({ id, name }) =>
      `<a href="?site=${id}"${id === site.id ? ' aria-current="page"' : ""}>${text(name)}</a>`,
  );
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
    <title>FMS simulators</title><style>${STYLE}</style><script>${SCRIPT}</script>
    <h1>FMS simulators</h1>
    <p>Change something here, then pull to refresh in the app. Every name and number is made up.
    <h2>Connections</h2>
    ${table(["Connection", "Sites", "State", "Delay (ms)", "Next write", "Calls"], world.connections.map(connectionRow))}
    <h2>Front desk</h2><nav>${links.join("")}</nav>
    <form><input type="hidden" name="site" value="${site.id}">
      <label>Unit, tenant or status <input type="search" name="find" value="${text(find)}"></label>
      <button>Find</button></form>
    <p>${units.length} ${find ? "found" : "late or overlocked"}
    ${table(
      ["Unit", "Status", "Tenant and notes", "Late", "Change"],
      units.map((unit) => unitRow(site.id, unit)),
    )}
    ${site.system === "fmsB" ? taskSection(site.id, controls) : ""}`;
}
