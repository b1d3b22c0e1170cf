export function getInductionRegisterRoute(siteId) {
  return `/sites/${siteId}/induction-register`;
}
