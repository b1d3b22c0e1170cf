/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class IndexRecentPhotos1799626222957 {
  name = "IndexRecentPhotos1799626222957";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            CREATE INDEX "IDX_a512b655130373a39923c088f8" ON "media" ("updated_at")
            WHERE kind = 'photo'
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a512b655130373a39923c088f8"
        `);
  }
}
