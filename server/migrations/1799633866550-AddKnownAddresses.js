/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class AddKnownAddresses1799633866550 {
  name = "AddKnownAddresses1799633866550";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            CREATE TABLE "known_addresses" (
                "address_hash" text NOT NULL,
                "user_id" uuid NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_5d6b91f4938929efdf300ce069a" PRIMARY KEY ("address_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_229bd06c44f03bcbe676b55037" ON "known_addresses" ("user_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "known_addresses"
            ADD CONSTRAINT "FK_229bd06c44f03bcbe676b550376" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "known_addresses" DROP CONSTRAINT "FK_229bd06c44f03bcbe676b550376"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_229bd06c44f03bcbe676b55037"
        `);
    await queryRunner.query(`
            DROP TABLE "known_addresses"
        `);
  }
}
