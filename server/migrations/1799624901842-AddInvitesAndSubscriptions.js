/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class AddInvitesAndSubscriptions1799624901842 {
  name = "AddInvitesAndSubscriptions1799624901842";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8a43e03ebb7e6f6486a1eab939"
        `);
    await queryRunner.query(`
            CREATE TABLE "invites" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "email" text NOT NULL,
                "role" text NOT NULL,
                "membership_properties" jsonb NOT NULL,
                "membership_id" uuid,
                "invited_by_name" text,
                "token_hash" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "accepted_at" TIMESTAMP WITH TIME ZONE,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_ed32ded563a6492c89b5b20b565" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a6c4778782ac4b2eac53efc6c7" ON "invites" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_0843131f4ae91435709527a4f1" ON "invites" ("token_hash")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_843f0efb67d82c629b8e42fcf6" ON "invites" ("org_id", "email")
        `);
    await queryRunner.query(`
            CREATE TABLE "password_resets" (
                "user_id" uuid NOT NULL,
                "token_hash" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_323290a9239ad3d397ad78018ec" UNIQUE ("token_hash"),
                CONSTRAINT "PK_f7a4c3bc48f24df007936d217be" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "subscriptions" (
                "org_id" uuid NOT NULL,
                "subscription_id" text NOT NULL,
                "purchase_token" text NOT NULL,
                CONSTRAINT "UQ_33b940ef52faaafc3d05f95719f" UNIQUE ("subscription_id"),
                CONSTRAINT "PK_363623aab86786a0b99e10b03fc" PRIMARY KEY ("org_id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_b8ec457419a5c2dd6824ee4843" ON "memberships" ("user_id", "org_id")
            WHERE removed_at IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7c1e2fdfed4f6838e0c05ae505" ON "memberships" ("user_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_b41b0d83a220ef17786967f4d61" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_4f0dd017e870a5c122486b993d4" FOREIGN KEY ("org_id", "membership_id") REFERENCES "memberships"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "password_resets"
            ADD CONSTRAINT "FK_f7a4c3bc48f24df007936d217be" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "subscriptions"
            ADD CONSTRAINT "FK_363623aab86786a0b99e10b03fc" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "subscriptions" DROP CONSTRAINT "FK_363623aab86786a0b99e10b03fc"
        `);
    await queryRunner.query(`
            ALTER TABLE "password_resets" DROP CONSTRAINT "FK_f7a4c3bc48f24df007936d217be"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_4f0dd017e870a5c122486b993d4"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_b41b0d83a220ef17786967f4d61"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7c1e2fdfed4f6838e0c05ae505"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b8ec457419a5c2dd6824ee4843"
        `);
    await queryRunner.query(`
            DROP TABLE "subscriptions"
        `);
    await queryRunner.query(`
            DROP TABLE "password_resets"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_843f0efb67d82c629b8e42fcf6"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0843131f4ae91435709527a4f1"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a6c4778782ac4b2eac53efc6c7"
        `);
    await queryRunner.query(`
            DROP TABLE "invites"
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_8a43e03ebb7e6f6486a1eab939" ON "memberships" USING btree ("org_id", "user_id")
        `);
  }
}
