import { randomUUID } from "node:crypto";

const DETAILS_BY_ACCOUNT = {
  owner: {
    disciplines: ["building", "pool"],
    licences: [
      {
        state: "NSW",
        type: "Registered certifier",
        number: "BDC0001",
        expiry: `${new Date().getFullYear() + 1}-06-30`,
      },
    ],
  },
  staff: { perms: { editTemplates: true } },
};

const INVITES = [
  { email: "noah.bennett@harbourline.example", role: "inspector", disciplines: ["fire", "safety"] },
  {
    email: "jobs@sealright.example",
    role: "contractor",
    name: "Marco Bellini",
    company: "Sealright Waterproofing",
    trade: "Waterproofer",
  },
];

/** Adds licences and two open invites. */
export default async function seedTeam({ members }) {
  for (const [key, details] of Object.entries(DETAILS_BY_ACCOUNT))
    await members.owner.patch(`/memberships/${members[key].membership.id}`, details).expect(200);
  for (const invite of INVITES)
    await members.owner.post("/invites", { id: randomUUID(), ...invite }).expect(201);
}
