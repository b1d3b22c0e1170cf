/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class AddReports1799625278631 {
  name = "AddReports1799625278631";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            CREATE TABLE "reports" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "sequence_number" integer NOT NULL,
                "type" text NOT NULL,
                "scope" jsonb NOT NULL,
                "project_id" uuid NOT NULL,
                "site_id" uuid,
                "inspection_id" uuid,
                "statutory_reference" text,
                "state" text NOT NULL,
                "summary" jsonb NOT NULL,
                "required_signers" jsonb NOT NULL,
                "viewer_user_ids" jsonb NOT NULL,
                "submitted_at" TIMESTAMP WITH TIME ZONE,
                "snapshot_sha256" text,
                "signatures" jsonb NOT NULL,
                "approver_id" uuid,
                "approval" jsonb,
                "rejection" jsonb,
                "issue_requested_at" TIMESTAMP WITH TIME ZONE,
                "issue_failed_at" TIMESTAMP WITH TIME ZONE,
                "issued_at" TIMESTAMP WITH TIME ZONE,
                "pdf_url" text,
                "pdf_sha256" text,
                "verification_token" text,
                "superseded_report_id" uuid,
                "superseded_by_report_id" uuid,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_a88d4b640a60ffed7dc36b6873e" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_04950142538091780cb07b0eb0" ON "reports" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_0ae15a9cfac102772805a1564a" ON "reports" ("org_id", "sequence_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_495ffd4d9cea1e86498340f279" ON "reports" ("org_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_241c86f31619f49fbc8c58fd90" ON "reports" ("org_id", "inspection_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_a47232aa40d855ba5e2bdeecac" ON "reports" ("verification_token")
        `);
    await queryRunner.query(`
            CREATE TABLE "report_snapshots" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "content_json" text NOT NULL,
                "defect_ids" jsonb NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_2cf61051fa85b8f457e130856ea" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_fd76a60291f24012a2ad44001f" ON "report_snapshots" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            ALTER TABLE "reports"
            ADD CONSTRAINT "FK_cea2f786748fa6f2e329e91206b" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reports"
            ADD CONSTRAINT "FK_eb6bff8912921e4578fa46cbbdc" FOREIGN KEY ("org_id", "project_id") REFERENCES "projects"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "reports"
            ADD CONSTRAINT "FK_c773d88ce6214dd7a2363167c2c" FOREIGN KEY ("org_id", "site_id") REFERENCES "sites"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "reports"
            ADD CONSTRAINT "FK_241c86f31619f49fbc8c58fd90d" FOREIGN KEY ("org_id", "inspection_id") REFERENCES "inspections"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "reports"
            ADD CONSTRAINT "FK_1029f398f78418b1d72ce42bb36" FOREIGN KEY ("org_id", "superseded_report_id") REFERENCES "reports"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "report_snapshots"
            ADD CONSTRAINT "FK_1c50314ffa5d535afc1a19dca6d" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "report_snapshots" DROP CONSTRAINT "FK_1c50314ffa5d535afc1a19dca6d"
        `);
    await queryRunner.query(`
            ALTER TABLE "reports" DROP CONSTRAINT "FK_1029f398f78418b1d72ce42bb36"
        `);
    await queryRunner.query(`
            ALTER TABLE "reports" DROP CONSTRAINT "FK_241c86f31619f49fbc8c58fd90d"
        `);
    await queryRunner.query(`
            ALTER TABLE "reports" DROP CONSTRAINT "FK_c773d88ce6214dd7a2363167c2c"
        `);
    await queryRunner.query(`
            ALTER TABLE "reports" DROP CONSTRAINT "FK_eb6bff8912921e4578fa46cbbdc"
        `);
    await queryRunner.query(`
            ALTER TABLE "reports" DROP CONSTRAINT "FK_cea2f786748fa6f2e329e91206b"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fd76a60291f24012a2ad44001f"
        `);
    await queryRunner.query(`
            DROP TABLE "report_snapshots"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a47232aa40d855ba5e2bdeecac"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_241c86f31619f49fbc8c58fd90"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_495ffd4d9cea1e86498340f279"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0ae15a9cfac102772805a1564a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_04950142538091780cb07b0eb0"
        `);
    await queryRunner.query(`
            DROP TABLE "reports"
        `);
  }
}
