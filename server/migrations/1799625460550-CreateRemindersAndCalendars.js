/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class CreateRemindersAndCalendars1799625460550 {
  name = "CreateRemindersAndCalendars1799625460550";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            CREATE TABLE "calendar_authorisations" (
                "session_token_hash" text NOT NULL,
                "state_hash" text NOT NULL,
                "provider" text NOT NULL,
                "encrypted_code_verifier" text NOT NULL,
                "return_url" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_8c99f4e60b70c27e60cfa4dd6af" UNIQUE ("state_hash"),
                CONSTRAINT "PK_6745de9febd7f7916a0bf5731bd" PRIMARY KEY ("session_token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "calendar_connections" (
                "user_id" uuid NOT NULL,
                "provider" text NOT NULL,
                "encrypted_tokens" text,
                "connected_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_f50ba81b8bc18cd53c456c1b30f" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "calendar_events" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "inspection_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "provider" text NOT NULL,
                "status" text NOT NULL,
                "error_code" text,
                "external_id" text,
                "idempotency_key" uuid NOT NULL,
                "revision" integer NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_5664386ee352b65350d1f72549e" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c29f8c9ce823c22a616352d99f" ON "calendar_events" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_72c959f51bc3accdb7b2d028a2" ON "calendar_events" ("org_id", "inspection_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "reminders" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "inspection_id" uuid NOT NULL,
                "lead_minutes" integer NOT NULL,
                "send_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "sent" boolean NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_cf6d4b7744045379250e564b8bc" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_034d9e9900795e2ae9fec88dde" ON "reminders" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_deddb0d332244a713816deb093" ON "reminders" ("org_id", "inspection_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c78a9b35d9219cc88d33c16881" ON "reminders" ("send_at")
            WHERE NOT sent
                AND NOT deleted
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_authorisations"
            ADD CONSTRAINT "FK_6745de9febd7f7916a0bf5731bd" FOREIGN KEY ("session_token_hash") REFERENCES "sessions"("token_hash") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_connections"
            ADD CONSTRAINT "FK_f50ba81b8bc18cd53c456c1b30f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_events"
            ADD CONSTRAINT "FK_3a320216151f8132a53f7e38e5b" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_events"
            ADD CONSTRAINT "FK_72c959f51bc3accdb7b2d028a2f" FOREIGN KEY ("org_id", "inspection_id") REFERENCES "inspections"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders"
            ADD CONSTRAINT "FK_3d20bb8b7266af0eb08c2c3b20b" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders"
            ADD CONSTRAINT "FK_deddb0d332244a713816deb0938" FOREIGN KEY ("org_id", "inspection_id") REFERENCES "inspections"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "reminders" DROP CONSTRAINT "FK_deddb0d332244a713816deb0938"
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders" DROP CONSTRAINT "FK_3d20bb8b7266af0eb08c2c3b20b"
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_events" DROP CONSTRAINT "FK_72c959f51bc3accdb7b2d028a2f"
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_events" DROP CONSTRAINT "FK_3a320216151f8132a53f7e38e5b"
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_connections" DROP CONSTRAINT "FK_f50ba81b8bc18cd53c456c1b30f"
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_authorisations" DROP CONSTRAINT "FK_6745de9febd7f7916a0bf5731bd"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c78a9b35d9219cc88d33c16881"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_deddb0d332244a713816deb093"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_034d9e9900795e2ae9fec88dde"
        `);
    await queryRunner.query(`
            DROP TABLE "reminders"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_72c959f51bc3accdb7b2d028a2"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c29f8c9ce823c22a616352d99f"
        `);
    await queryRunner.query(`
            DROP TABLE "calendar_events"
        `);
    await queryRunner.query(`
            DROP TABLE "calendar_connections"
        `);
    await queryRunner.query(`
            DROP TABLE "calendar_authorisations"
        `);
  }
}
