export function createFakeBilling() {}
