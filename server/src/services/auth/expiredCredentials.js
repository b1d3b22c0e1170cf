import { LessThan } from "typeorm";

const EXPIRING_ENTITIES = ["session", "passwordReset", "calendarAuthorisation", "knownAddress"];

export async function removeExpiredCredentials({ dataSource: { manager }, clock }) {
  for (const entity of EXPIRING_ENTITIES)
    await manager.delete(entity, { expiresAt: LessThan(clock.now()) });
  await manager.delete("rateLimit", { expire: LessThan(clock.now().getTime()) });
}
