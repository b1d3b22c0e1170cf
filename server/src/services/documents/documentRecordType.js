export default [
  { entity: "document", feedOrder: 60 },
  { entity: "documentLink", feedOrder: 61 },
];
