// Templates that a manager can start from.
import type { TemplateContent, TemplateItem } from "./template";

type Line = string | { text: string; hint?: string; photo?: true; ifFailed?: string[] };

function itemsOf(sections: Record<string, Line[]>): TemplateItem[] {
  return Object.entries(sections)
    .flatMap(([section, lines]) =>
      lines.map((line) => ({ section, ...(typeof line === "string" ? { text: line } : line) })),
    )
    .map(({ section, text, hint, photo = false, ifFailed }, index) => ({
      id: `item-${index + 1}`,
      section,
      text,
      hint,
      requiresPhotoOnFail: photo,
      followUps: ifFailed?.map((question, place) => ({
        id: `item-${index + 1}-${place + 1}`,
        text: question,
        requiresPhotoOnFail: false,
      })),
    }));
}

export const STARTER_TEMPLATES: (TemplateContent & { key: string })[] = [
  {
    key: "lock-check",
    name: "Morning lock check",
    frequency: "daily",
    unitScope: { kind: "all" },
    items: itemsOf({
      "Gate and security": [
        { text: "Gate opens and closes fully", ifFailed: ["Site is secured another way"] },
        {
          text: "Perimeter fence is intact",
          hint: "Walk the full line, behind the buildings too.",
        },
        "Cameras are recording",
        "Keypads are clean and lit",
        "Gate log shows no entry after hours",
        "Pedestrian gates latch",
        "Alarm panel shows no fault",
        "Intercom reaches the office",
      ],
      Grounds: [
        "Drives are clear of debris",
        { text: "Nothing has been dumped overnight", photo: true },
        "Drains are clear",
        "Fire lanes are open",
        "Parked vehicles are in their own spaces",
        "No oil or fuel on the pavement",
        "Dumpster is closed and locked",
        "Signs are upright and readable",
      ],
      Buildings: [
        { text: "No new damage to doors or walls", photo: true },
        "Gutters and downspouts are attached",
        "Bollards are sound",
        "Outside lights are off in daylight",
        "Entrance doors close by themselves",
        "Unit numbers can be read",
        "No graffiti",
        "No sign of anyone living in a unit",
      ],
      Hallways: [
        "Floors are dry and swept",
        "Hall lights come on",
        { text: "No leaks or ceiling stains", ifFailed: ["Nearby tenants have been told"] },
        "Climate-controlled halls are in range",
        "Exits are clear and their signs lit",
        "Elevators run and stop level",
        "Carts are back in their bays",
        "No odors or signs of pests",
      ],
      Office: [
        "Drop box is emptied",
        "Voicemail is answered",
        "Restroom is clean and stocked",
        "Spare locks and overlocks are counted",
        "Show unit is ready",
        "Golf cart is charged",
        "First aid kit is in place",
        "Today's move-ins have clean units",
      ],
    }),
  },
  {
    key: "opening",
    name: "Opening",
    frequency: "daily",
    unitScope: null,
    items: itemsOf({
      Outside: [
        { text: "No sign of forced entry", hint: "If there is, stay outside and call the police." },
        "Gate opens from the keypad",
        "Entrance is clean",
      ],
      Office: [
        "Alarm is off and showed no events",
        "Cash drawer matches last night's count",
        "Phones and card reader work",
        "Open sign is on",
      ],
    }),
  },
  {
    key: "closing",
    name: "Closing",
    frequency: "daily",
    unitScope: null,
    items: itemsOf({
      Site: ["No unit door is left open", "Carts are put away", "Night lighting is on"],
      Office: [
        "Cash is counted and in the safe",
        "Tenant papers are locked away",
        "Phones go to the after-hours line",
        "Alarm is set and the door locked",
      ],
    }),
  },
  {
    key: "weekly-site",
    name: "Weekly site check",
    frequency: "weekly",
    unitScope: null,
    items: itemsOf({
      Grounds: [
        "Fence line is clear of growth",
        { text: "Pavement has no new holes or trip hazards", photo: true },
        "Bait stations are in place",
        "Water is not pooling near doors",
      ],
      Buildings: [
        { text: "Roofs show no damage from the ground", photo: true },
        "Vacant units are swept and dry",
        "Door seals meet the floor",
        "Air filters are clean",
      ],
      Security: [
        "Every camera has a clear view",
        { text: "Recordings go back as far as they should", hint: "Play the oldest day." },
        "Gate chain and rollers are oiled",
      ],
    }),
  },
  {
    key: "monthly-safety",
    name: "Monthly safety check",
    frequency: "monthly",
    unitScope: null,
    items: itemsOf({
      Fire: [
        {
          text: "Extinguishers are charged and tagged",
          hint: "Needle in the green, pin and seal in place.",
          ifFailed: ["A spare is in its place", "Service has been booked"],
        },
        "Sprinkler valves are open and secured",
        "Emergency lights hold on battery",
        "Fire department key box can be reached",
      ],
      Equipment: [
        { text: "Gate stops and reverses for an obstacle", ifFailed: ["Gate is out of service"] },
        "Elevator phone is answered",
        "Electrical panels are closed and clear",
        "Ladders are sound",
      ],
      People: ["First aid supplies are in date", "Emergency contacts are posted and current"],
    }),
  },
  {
    key: "move-out",
    name: "Move-out inspection",
    frequency: null,
    unitScope: null,
    items: itemsOf({
      Unit: [
        { text: "Unit is empty", photo: true, ifFailed: ["Tenant has been told what was left"] },
        { text: "Walls, floor and door are undamaged", photo: true },
        "No stains, damp or pests",
        "Door rolls and latches",
        "Floor is swept",
      ],
      "Ready to rent": [
        "Tenant's lock is gone",
        "Unit is secured",
        "Move-out is entered in the FMS",
      ],
    }),
  },
];
