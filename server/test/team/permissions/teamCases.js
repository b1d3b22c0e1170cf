import { randomUUID } from "node:crypto";
import { requestInvite } from "../support.js";
import {
  ADMINS,
  allOf,
  anyOf,
  EVERYONE,
  hasRole,
  holds,
  MANAGERS,
  MEMBERS,
  NOBODY,
  OWNER,
  STAFF,
} from "./rules.js";

const TEAM_MANAGERS = holds("manageTeam");

/** Who may invite, change and remove a member of each role. */
const RULES_BY_ROLE = {
  admin: ADMINS,
  manager: allOf(TEAM_MANAGERS, MANAGERS),
  staff: allOf(TEAM_MANAGERS, STAFF),
  inspector: TEAM_MANAGERS,
  contractor: anyOf(TEAM_MANAGERS, MANAGERS),
};

const prepareInviteBody = (role) => () => ({
  body: { id: randomUUID(), email: `${randomUUID()}@example.com`, role },
});
const prepareInvite =
  (role) =>
  async ({ author }) => ({ id: (await requestInvite(author, { role }).expect(201)).body.id });
const prepareMember = (role, body) => async (world) => ({
  id: await world.insertMember(role),
  body,
});
const prepareSelf = (body) => (world, client) => ({ id: client.membership.id, body });
const prepareOwner = (body) => (world) => ({ id: world.actors[0].client.membership.id, body });

const ROLE_CASES = Object.entries(RULES_BY_ROLE).flatMap(([role, rule]) => [
  { target: "POST /invites", variant: role, rule, prepare: prepareInviteBody(role) },
  {
    target: "PATCH /memberships/{id}",
    variant: `details of ${role}`,
    rule,
    prepare: prepareMember(role, { company: "Apex" }),
  },
  { target: "DELETE /memberships/{id}", variant: role, rule, prepare: prepareMember(role) },
]);

const INVITE_CASES = [
  { target: "GET /invites", rule: RULES_BY_ROLE.contractor },
  ...["admin", "contractor"].flatMap((role) =>
    ["POST /invites/{id}/resend", "DELETE /invites/{id}"].map((target) => ({
      target,
      variant: role,
      rule: RULES_BY_ROLE[role],
      prepare: prepareInvite(role),
    })),
  ),
];

/** Attempts to gain, or to hand out, more access than the actor has. */
const ESCALATION_CASES = [
  { target: "POST /invites", variant: "owner", rule: NOBODY, prepare: prepareInviteBody("owner") },
  {
    target: "DELETE /memberships/{id}",
    variant: "owner",
    rule: OWNER,
    prepare: prepareOwner(),
    allowedStatus: 409,
  },
  ...[
    // A request that names the current value changes nothing, and succeeds.
    ["own role to owner", OWNER, prepareSelf({ role: "owner" })],
    ["own role to admin", hasRole("admin"), prepareSelf({ role: "admin" })],
    ["own role to manager", hasRole("manager"), prepareSelf({ role: "manager" })],
    [
      "own viewReports",
      ({ granted }) => granted.includes("viewReports"),
      prepareSelf({ perms: { viewReports: true } }),
    ],
    ["the owner's role", NOBODY, prepareOwner({ role: "inspector" })],
    ["an inspector to owner", NOBODY, prepareMember("inspector", { role: "owner" })],
    ["a contractor to inspector", NOBODY, prepareMember("contractor", { role: "inspector" })],
    ...["admin", "manager", "staff"].map((role) => [
      `an inspector to ${role}`,
      RULES_BY_ROLE[role],
      prepareMember("inspector", { role }),
    ]),
    ...["editTemplates", "manageTeam", "schedule", "viewReports"].map((permission) => [
      `${permission} of an inspector`,
      allOf(TEAM_MANAGERS, holds(permission)),
      prepareMember("inspector", { perms: { [permission]: true } }),
    ]),
  ].map(([variant, rule, prepare]) => ({
    target: "PATCH /memberships/{id}",
    variant,
    rule,
    prepare,
  })),
  {
    target: "POST /memberships/{id}/ownership",
    variant: "to self",
    rule: NOBODY,
    prepare: prepareSelf(),
  },
  {
    target: "POST /memberships/{id}/ownership",
    rule: OWNER,
    prepare: ({ author }) => ({ id: author.membership.id }),
    restore: ({ author }, client) =>
      author.post(`/memberships/${client.membership.id}/ownership`).expect(200),
  },
];

const ORGANISATION_CASES = [
  { target: "GET /memberships", rule: MEMBERS },
  { target: "GET /memberships/{id}", rule: MEMBERS, prepare: prepareOwner() },
  {
    target: "PATCH /memberships/{id}",
    variant: "own details",
    rule: EVERYONE,
    prepare: prepareSelf({ company: "Apex" }),
  },
  { target: "GET /organisation", rule: MEMBERS },
  {
    target: "PATCH /organisation",
    rule: ADMINS,
    prepare: () => ({ body: { footer: randomUUID() } }),
  },
  {
    target: "upsert organisation",
    rule: ADMINS,
    prepare: ({ orgId }) => ({ id: orgId, body: { footer: randomUUID() } }),
  },
  { target: "GET /organisation/export", rule: OWNER },
  {
    target: "POST /organisation/purchases",
    rule: OWNER,
    prepare: () => ({ body: { purchaseToken: "unknown" } }),
    allowedStatus: 409,
  },
];

export const TEAM_CASES = [
  ...ORGANISATION_CASES,
  ...ROLE_CASES,
  ...INVITE_CASES,
  ...ESCALATION_CASES,
];

/** Routes that take no organisation, so that no role or permission applies, by their `access`. */
export const ROLELESS_ROUTES = {
  public: [
    "GET /account/delete",
    "POST /account/delete",
    "GET /account/password",
    "POST /account/password",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /auth/signup",
    "GET /calendar/callback/{provider}",
    "GET /health",
    "GET /invites/{id}",
    "POST /invites/{id}/preview",
    "GET /open/{orgId}/{entity}/{id}",
    "GET /verify/{token}",
  ],
  user: [
    "POST /auth/logout",
    "POST /invites/{id}/accept",
    "PATCH /me",
    "GET /me/calendar",
    "POST /me/calendar",
    "DELETE /me/calendar",
    "POST /me/calendar/authorisations",
    "POST /me/deletion",
    "GET /me/export",
    "GET /me/memberships",
    "POST /me/password",
    "PUT /me/push-token",
    "POST /organisations",
  ],
};
