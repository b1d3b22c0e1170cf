export default {
  entity: "reminder",
  feedOrder: 41,
  firstPullCondition: "record.sendAt > :cutoff",
  sortProperty: "sendAt",
};
