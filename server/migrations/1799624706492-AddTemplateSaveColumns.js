/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class AddTemplateSaveColumns1799624706492 {
  name = "AddTemplateSaveColumns1799624706492";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "templates"
            ADD "save_op_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "templates"
            ADD "saved_at" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "templates"
            ADD "saved_by_user_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "template_versions"
            ADD "save_op_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "template_versions"
            ADD "saved_at" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "template_versions"
            ADD "saved_by_user_id" uuid
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "template_versions" DROP COLUMN "saved_by_user_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "template_versions" DROP COLUMN "saved_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "template_versions" DROP COLUMN "save_op_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "templates" DROP COLUMN "saved_by_user_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "templates" DROP COLUMN "saved_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "templates" DROP COLUMN "save_op_id"
        `);
  }
}
