export default { entity: "induction", feedOrder: 62, sortProperty: "heldAt" };
