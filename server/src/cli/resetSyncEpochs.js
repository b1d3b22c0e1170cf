import dataSource from "./dataSource.js";

// Run after a database restore: every phone's cursor then starts a cache reset.

await dataSource.initialize();
const { affected } = await dataSource
  .createQueryBuilder()
  .update("syncCounter")
  .set({ epoch: () => "gen_random_uuid()" })
  .execute();
await dataSource.destroy();
console.log(`Replaced the sync epoch of ${affected} organisations.`);
