// The expected access, written from the product rules and not from domain/permissions.js.
// A rule is a predicate over an actor, `{ role, granted }`.

const ALL_PERMISSIONS = ["editTemplates", "manageTeam", "schedule", "viewReports"];

/** `granted` lists the permissions stored as true, which an admin and a contractor must ignore. */
export const ACTORS = [
  { role: "owner", granted: ALL_PERMISSIONS },
  { role: "admin", granted: [] },
  { role: "manager", granted: [] },
  { role: "manager", granted: ALL_PERMISSIONS },
  { role: "staff", granted: [] },
  { role: "staff", granted: ALL_PERMISSIONS },
  { role: "inspector", granted: [] },
  ...ALL_PERMISSIONS.map((permission) => ({ role: "inspector", granted: [permission] })),
  { role: "contractor", granted: ALL_PERMISSIONS },
];

export const hasRole =
  (...roles) =>
  (actor) =>
    roles.includes(actor.role);
export const anyOf =
  (...rules) =>
  (actor) =>
    rules.some((rule) => rule(actor));
export const allOf =
  (...rules) =>
  (actor) =>
    rules.every((rule) => rule(actor));

export const NOBODY = hasRole();
export const OWNER = hasRole("owner");
export const ADMINS = anyOf(OWNER, hasRole("admin"));
export const MANAGERS = anyOf(ADMINS, hasRole("manager"));
export const STAFF = anyOf(MANAGERS, hasRole("staff"));
export const MEMBERS = anyOf(STAFF, hasRole("inspector"));
export const EVERYONE = anyOf(MEMBERS, hasRole("contractor"));

export const holds = (permission) =>
  anyOf(
    ADMINS,
    allOf(MEMBERS, (actor) => actor.granted.includes(permission)),
  );

export function createPerms(granted) {
  return Object.fromEntries(
    ALL_PERMISSIONS.map((permission) => [permission, granted.includes(permission)]),
  );
}
