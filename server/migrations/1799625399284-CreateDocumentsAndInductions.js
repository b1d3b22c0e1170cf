/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class CreateDocumentsAndInductions1799625399284 {
  name = "CreateDocumentsAndInductions1799625399284";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            CREATE TABLE "documents" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "project_id" uuid NOT NULL,
                "title" text NOT NULL,
                "kind" text NOT NULL,
                "versions" jsonb NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_c9a0903b1b39b3564d1c323ab76" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5dfff8468c3b0ce275712d2540" ON "documents" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f50ebe18b0eb50eb5b0049fb31" ON "documents" ("org_id", "project_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_778c51cd29b67ecdef94c69f5c" ON "documents" ("org_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "document_links" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "document_id" uuid NOT NULL,
                "template_id" uuid NOT NULL,
                "item_id" text NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_5594ef8d1eeee8eacb286a458e7" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_416e043189751006f960ef6aa7" ON "document_links" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b86ceedc2bf941e2680251f720" ON "document_links" ("org_id", "document_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_352d3e6bfbf86af91d4a41a02c" ON "document_links" ("org_id", "template_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "inductions" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "project_id" uuid NOT NULL,
                "site_id" uuid NOT NULL,
                "held_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "inductor_name" text NOT NULL,
                "topics" jsonb NOT NULL,
                "attendees" jsonb NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_3273765cb3e45a08518f38d0057" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c878f8f8fff54833adcfb795cd" ON "inductions" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d249024652e2ca70ae13219af2" ON "inductions" ("org_id", "site_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_dbd3f028c25b376100da7036e9" ON "inductions" ("org_id", "held_at", "id")
        `);
    await queryRunner.query(`
            ALTER TABLE "documents"
            ADD CONSTRAINT "FK_5905843a9aa23f27a76a1230aac" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "documents"
            ADD CONSTRAINT "FK_f50ebe18b0eb50eb5b0049fb31b" FOREIGN KEY ("org_id", "project_id") REFERENCES "projects"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "document_links"
            ADD CONSTRAINT "FK_e39e32b8125a72e0e5cc17415f2" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "document_links"
            ADD CONSTRAINT "FK_b86ceedc2bf941e2680251f7203" FOREIGN KEY ("org_id", "document_id") REFERENCES "documents"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "inductions"
            ADD CONSTRAINT "FK_4c6523874128071c72bd463ae82" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "inductions"
            ADD CONSTRAINT "FK_5e3229cc681caf388d6c02b7b9b" FOREIGN KEY ("org_id", "project_id") REFERENCES "projects"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "inductions"
            ADD CONSTRAINT "FK_d249024652e2ca70ae13219af20" FOREIGN KEY ("org_id", "site_id") REFERENCES "sites"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "inductions" DROP CONSTRAINT "FK_d249024652e2ca70ae13219af20"
        `);
    await queryRunner.query(`
            ALTER TABLE "inductions" DROP CONSTRAINT "FK_5e3229cc681caf388d6c02b7b9b"
        `);
    await queryRunner.query(`
            ALTER TABLE "inductions" DROP CONSTRAINT "FK_4c6523874128071c72bd463ae82"
        `);
    await queryRunner.query(`
            ALTER TABLE "document_links" DROP CONSTRAINT "FK_b86ceedc2bf941e2680251f7203"
        `);
    await queryRunner.query(`
            ALTER TABLE "document_links" DROP CONSTRAINT "FK_e39e32b8125a72e0e5cc17415f2"
        `);
    await queryRunner.query(`
            ALTER TABLE "documents" DROP CONSTRAINT "FK_f50ebe18b0eb50eb5b0049fb31b"
        `);
    await queryRunner.query(`
            ALTER TABLE "documents" DROP CONSTRAINT "FK_5905843a9aa23f27a76a1230aac"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_dbd3f028c25b376100da7036e9"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d249024652e2ca70ae13219af2"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c878f8f8fff54833adcfb795cd"
        `);
    await queryRunner.query(`
            DROP TABLE "inductions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_352d3e6bfbf86af91d4a41a02c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b86ceedc2bf941e2680251f720"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_416e043189751006f960ef6aa7"
        `);
    await queryRunner.query(`
            DROP TABLE "document_links"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_778c51cd29b67ecdef94c69f5c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f50ebe18b0eb50eb5b0049fb31"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5dfff8468c3b0ce275712d2540"
        `);
    await queryRunner.query(`
            DROP TABLE "documents"
        `);
  }
}
