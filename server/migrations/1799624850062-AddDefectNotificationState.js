/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class AddDefectNotificationState1799624850062 {
  name = "AddDefectNotificationState1799624850062";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "defects"
            ADD "unemailed_assignment_at" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "defects"
            ADD "alerted_due_date" date
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_cf72e80f7f5b0bf48558ca71a3" ON "defects" ("due_date")
            WHERE status IN ('open', 'in_progress')
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_cf72e80f7f5b0bf48558ca71a3"
        `);
    await queryRunner.query(`
            ALTER TABLE "defects" DROP COLUMN "alerted_due_date"
        `);
    await queryRunner.query(`
            ALTER TABLE "defects" DROP COLUMN "unemailed_assignment_at"
        `);
  }
}
