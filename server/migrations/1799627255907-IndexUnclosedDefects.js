/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class IndexUnclosedDefects1799627255907 {
  name = "IndexUnclosedDefects1799627255907";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            CREATE INDEX "IDX_79371cce55d04ce4485b4c4e3e" ON "defects" ("org_id", "created_at", "id")
            WHERE status <> 'closed'
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_79371cce55d04ce4485b4c4e3e"
        `);
  }
}
