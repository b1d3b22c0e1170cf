/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class AddListIndices1799633113377 {
  name = "AddListIndices1799633113377";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_44e21f27feb1ae2aa25c3aa3ca"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b7b4b419e6b5a9ac8feb10c7fe" ON "calendar_events" ("org_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c6024818aa94fb184906bdf87d" ON "defects" (
                "org_id",
                "created_at",
                "id",
                "status",
                "severity",
                "discipline",
                "contractor_membership_id"
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d90b5305fd6d2e5e6be8ac531a" ON "reminders" ("org_id", "send_at", "id")
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d90b5305fd6d2e5e6be8ac531a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c6024818aa94fb184906bdf87d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b7b4b419e6b5a9ac8feb10c7fe"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_44e21f27feb1ae2aa25c3aa3ca" ON "defects" ("org_id", "created_at", "id")
        `);
  }
}
