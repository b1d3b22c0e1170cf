export default [
  { entity: "project", feedOrder: 20 },
  { entity: "site", feedOrder: 21 },
];
