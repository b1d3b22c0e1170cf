import { PERMISSIONS, ROLES } from "./enums.js";
import { getInviteStatus, parseInviteLink } from "./invites.js";
import { getDefaultPerms, hasPermission } from "./permissions.js";
import {
  canManageMember,
  canSetPermission,
  canTransferOwnership,
  listAssignableRoles,
  listGrantableRoles,
} from "./teamRules.js";

let nextId = 0;

function createMembership(role, perms) {
  return { id: nextId++, role, perms: { ...getDefaultPerms(role), ...perms } };
}

function listHeldPermissions(membership) {
  return PERMISSIONS.filter((permission) => hasPermission(membership, permission));
}

describe("permissions", () => {
  test.each([
    ["manager", ["schedule", "viewReports"]],
    ["staff", ["schedule"]],
    ["inspector", []],
  ])("the defaults of %s are %j", (role, expected) => {
    expect(listHeldPermissions(createMembership(role))).toEqual(expected);
  });

  test.each(["owner", "admin"])("%s holds every permission whatever is stored", (role) => {
    expect(listHeldPermissions(createMembership(role, getDefaultPerms("inspector")))).toEqual(
      PERMISSIONS,
    );
  });

  test("a contractor holds no permission whatever is stored", () => {
    expect(listHeldPermissions(createMembership("contractor", getDefaultPerms("owner")))).toEqual(
      [],
    );
  });
});

describe("team rules", () => {
  test.each([
    ["owner", false, ["admin", "manager", "staff", "inspector", "contractor"]],
    ["manager", false, ["contractor"]],
    ["manager", true, ["manager", "staff", "inspector", "contractor"]],
    ["staff", false, []],
    ["inspector", true, ["inspector", "contractor"]],
    ["contractor", true, []],
  ])("%s with manageTeam %s grants %j", (role, manageTeam, expected) => {
    expect(listGrantableRoles(createMembership(role, { manageTeam }))).toEqual(expected);
  });

  test.each(ROLES)("%s manages neither itself nor the owner", (role) => {
    const actor = createMembership(role, { manageTeam: true });

    expect(canManageMember(actor, actor)).toBe(false);
    expect(canManageMember(actor, createMembership("owner"))).toBe(false);
  });

  test("a member sets only the permissions that they hold", () => {
    const actor = createMembership("staff", { manageTeam: true });
    const member = createMembership("inspector");

    expect(PERMISSIONS.filter((permission) => canSetPermission(actor, member, permission))).toEqual(
      ["manageTeam", "schedule"],
    );
  });

  test("a role does not change to or from contractor", () => {
    const owner = createMembership("owner");

    expect(listAssignableRoles(owner, createMembership("contractor"))).toEqual([]);
    expect(listAssignableRoles(owner, createMembership("staff"))).not.toContain("contractor");
  });

  test("ownership does not pass to a contractor", () => {
    expect(canTransferOwnership(createMembership("owner"), createMembership("contractor"))).toBe(
      false,
    );
  });
});

describe("invites", () => {
  const id = "0b1f0c7e-3d52-4a86-9c41-7e0a6f2d8b13";

  test.each([
    `https://api.example.com/invites/${id}?token=a-B_1`,
    `stringline://invites/${id}?token=a-B_1`,
    `Accept invite: <https://example.com/api/invites/${id}?token=a-B_1>.\n`,
  ])("parses %j", (text) => {
    expect(parseInviteLink(text)).toEqual({ id, token: "a-B_1" });
  });

  test("returns null for a link without a token", () => {
    expect(parseInviteLink(`https://api.example.com/invites/${id}`)).toBeNull();
  });

  test("an accepted invite does not expire", () => {
    const invite = { acceptedAt: "2027-01-02T00:00:00Z", expiresAt: "2027-01-08T00:00:00Z" };

    expect(getInviteStatus(invite, new Date("2027-02-01"))).toBe("accepted");
  });
});
