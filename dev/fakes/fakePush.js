export function createFakePush() {}
