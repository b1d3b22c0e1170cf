import { DISCIPLINE_LABELS, ROLE_LABELS } from "@stringline/domain/labels";

const ROLE_DESCRIPTIONS = {
  admin: "Manages the team, templates and all records",
  manager: "Schedules inspections and approves reports",
  staff: "Looks after projects, sites and documents",
  inspector: "Inspects sites and signs reports",
  contractor: "Sees only the defects assigned to them",
};

export function createRoleOptions(roles) {
  return roles.map((role) => ({
    value: role,
    label: ROLE_LABELS[role],
    description: ROLE_DESCRIPTIONS[role],
  }));
}

export function describeRole(role) {
  return ROLE_DESCRIPTIONS[role];
}

export function formatDisciplines(disciplines) {
  return disciplines.map((discipline) => DISCIPLINE_LABELS[discipline]).join(", ");
}

/** "Carpenter · Apex Carpentry", or the email of a member with neither. */
export function formatMemberLine({ trade, company, email }) {
  return [trade, company].filter(Boolean).join(" · ") || email;
}
