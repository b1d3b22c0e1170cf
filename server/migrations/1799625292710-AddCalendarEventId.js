/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class AddCalendarEventId1799625292710 {
  name = "AddCalendarEventId1799625292710";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "inspections"
            ADD "calendar_event_id" text
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "inspections" DROP COLUMN "calendar_event_id"
        `);
  }
}
