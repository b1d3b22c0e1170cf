/** In descending rank. */
export const ROLES = ["owner", "admin", "manager", "staff", "inspector", "contractor"];
export const PERMISSIONS = ["editTemplates", "manageTeam", "schedule", "viewReports"];
export const PLANS = ["trial", "starter", "professional", "enterprise", "lapsed"];
export const DISCIPLINES = [
  "building",
  "structural",
  "plumbing",
  "electrical",
  "fire",
  "pool",
  "safety",
  "property",
];
export const NCC_EDITIONS = ["NCC 2019", "NCC 2022", "NCC 2025"];
export const RISKS = ["low", "medium", "high"];
export const RESULTS = ["pass", "fail", "monitor", "na"];
export const INSPECTION_STATUSES = ["scheduled", "in_progress", "completed", "cancelled"];
export const OUTCOMES = ["satisfactory", "not_satisfactory"];
/** In descending order. */
export const SEVERITIES = ["critical", "high", "medium", "low"];
export const PRIORITIES = ["P1", "P2", "P3"];
export const DEFECT_STATUSES = ["open", "in_progress", "pending_review", "closed"];
export const REPORT_TYPES = [
  "inspection",
  "open_defects",
  "resolved_defects",
  "certificate",
  "compliance",
];
export const REPORT_STATES = [
  "draft",
  "awaiting_signature",
  "awaiting_approval",
  "issued",
  "rejected",
];
export const DOCUMENT_KINDS = ["plan", "certificate", "other"];
export const MEDIA_KINDS = ["photo", "document", "logo", "signature", "audio"];

/** Suggestions only: a defect's trade is free text. */
export const TRADES = [
  "Builder",
  "Bricklayer",
  "Cabinet maker",
  "Carpenter",
  "Concreter",
  "Electrician",
  "Excavator",
  "Fencer",
  "Fire services",
  "Gasfitter",
  "Glazier",
  "Insulation installer",
  "Landscaper",
  "Painter",
  "Pest manager",
  "Plasterer",
  "Plumber",
  "Roofer",
  "Scaffolder",
  "Steel fixer",
  "Surveyor",
  "Tiler",
  "Waterproofer",
];
