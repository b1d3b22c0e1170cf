/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class CreateCoreTables1799623485695 {
  name = "CreateCoreTables1799623485695";

  /**
   * @param {QueryRunner} queryRunner
   */
  async up(queryRunner) {
    await queryRunner.query(`
            CREATE TABLE "applied_ops" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "status" text NOT NULL,
                "output" jsonb,
                "applied_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_0bac9307d798d9d37559a36fde4" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "attachments" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "kind" text NOT NULL,
                "owner_ref" text NOT NULL,
                "parent_id" uuid NOT NULL,
                "taken_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "uploaded" boolean NOT NULL,
                "original_url" text,
                "annotated_url" text,
                "markup" jsonb,
                "caption" text,
                "width" integer,
                "height" integer,
                "lat" double precision,
                "lng" double precision,
                "audio_url" text,
                "duration_seconds" double precision,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_e8d675e82c466d9e87ee8b33001" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3728c84b36bc7cf2e805065921" ON "attachments" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7dea0cb4cdbf38360e74b9f41f" ON "attachments" ("org_id", "parent_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "conflicts" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "kind" text NOT NULL,
                "entity" text NOT NULL,
                "record_id" uuid NOT NULL,
                "kept" jsonb,
                "replaced" jsonb NOT NULL,
                "user_ids" jsonb NOT NULL,
                "dismissed_user_ids" jsonb NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_c14fe0015b3a51a832d4f6d8705" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d87d7f9328366245f1e4794e39" ON "conflicts" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "defects" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "sequence_number" integer NOT NULL,
                "project_id" uuid NOT NULL,
                "site_id" uuid NOT NULL,
                "inspection_id" uuid,
                "item_id" text,
                "instance_id" uuid,
                "title" text NOT NULL,
                "description" text NOT NULL,
                "severity" text NOT NULL,
                "priority" text NOT NULL,
                "trade" text NOT NULL,
                "discipline" text NOT NULL,
                "code_ref" text,
                "location_description" text,
                "plan_position" jsonb,
                "contractor_membership_id" uuid,
                "former_contractor_ids" jsonb NOT NULL,
                "assigned_by_user_id" uuid,
                "due_date" date,
                "status" text NOT NULL,
                "history" jsonb NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_e845f88873cac5b00eb2dba1ac6" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_14e2cf444ebf943ad2558462ea" ON "defects" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_128842d9b4905c20ccd0302510" ON "defects" ("org_id", "sequence_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_44e21f27feb1ae2aa25c3aa3ca" ON "defects" ("org_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e60493e2620de5dfcfd307e236" ON "defects" ("org_id", "project_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b583e4e2d4d246d1bbcbe8eb37" ON "defects" ("org_id", "site_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c45aac75dae0bd2d3b1f7670b9" ON "defects" ("org_id", "inspection_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_899f77d540944b302a151743b5" ON "defects" ("org_id", "contractor_membership_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "inspections" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "project_id" uuid NOT NULL,
                "site_id" uuid NOT NULL,
                "template_id" uuid NOT NULL,
                "template_version" integer,
                "template_name" text NOT NULL,
                "discipline" text NOT NULL,
                "self_check" boolean NOT NULL,
                "inspector_id" uuid NOT NULL,
                "former_inspector_ids" jsonb NOT NULL,
                "scheduled_start" TIMESTAMP WITH TIME ZONE NOT NULL,
                "duration_min" integer NOT NULL,
                "recurrence_interval_months" integer,
                "parent_inspection_id" uuid,
                "included_entry_keys" jsonb,
                "status" text NOT NULL,
                "outcome" text,
                "cancellation_reason" text,
                "started_at" TIMESTAMP WITH TIME ZONE,
                "completed_at" TIMESTAMP WITH TIME ZONE,
                "reopen_count" integer NOT NULL,
                "gps_lat" double precision,
                "gps_lng" double precision,
                "gps_accuracy_m" double precision,
                "setup_values" jsonb NOT NULL,
                "section_instances" jsonb NOT NULL,
                "declaration" jsonb,
                "results" jsonb NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_7838c1312095f4fb15bc5dd6ded" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ff2baa63f2ed8d4771308b4cd3" ON "inspections" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f5a167351e69ca82c0b7cc5fbb" ON "inspections" ("org_id", "scheduled_start", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_30330d90e2bf3ca7014d4e15e6" ON "inspections" ("org_id", "project_id", "scheduled_start")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f259aa5f35e5f7ae3705f7f92d" ON "inspections" ("org_id", "site_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6b1feea99a54de644b905dfcfe" ON "inspections" ("org_id", "inspector_id", "scheduled_start")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_352d1d0af1b26f7d699581f983" ON "inspections" ("org_id", "parent_inspection_id")
            WHERE parent_inspection_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "media" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "sha256" text,
                "kind" text,
                "content_type" text,
                "size_bytes" bigint,
                "referenced_by" jsonb NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_3a11aa654df65770a410e104b04" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5b2f7b611c4e13a1c9d6643fd0" ON "media" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "memberships" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "user_id" uuid,
                "name" text NOT NULL,
                "email" text NOT NULL,
                "role" text NOT NULL,
                "perms" jsonb NOT NULL,
                "trade" text,
                "company" text,
                "disciplines" jsonb NOT NULL,
                "licences" jsonb NOT NULL,
                "removed_at" TIMESTAMP WITH TIME ZONE,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_486d9479284e7271e8b29182a44" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a64f26cd0fc7d1d4e9de401608" ON "memberships" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_8a43e03ebb7e6f6486a1eab939" ON "memberships" ("user_id", "org_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "notifications" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "membership_id" uuid NOT NULL,
                "type" text NOT NULL,
                "title" text NOT NULL,
                "body" text NOT NULL,
                "target" jsonb,
                "read" boolean NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_fdf158ed40cfcc47395f6dbcb57" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_77a5593fa468534dce00fe4a27" ON "notifications" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_93284020865bd1192140f544ba" ON "notifications" ("org_id", "membership_id", "created_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "organisations" (
                "id" uuid NOT NULL,
                "name" text NOT NULL,
                "abn" text,
                "logo_url" text,
                "colour" text NOT NULL,
                "footer" text NOT NULL,
                "trial_ends_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "plan" text NOT NULL,
                "plan_expires_at" TIMESTAMP WITH TIME ZONE,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_7bf54cba378d5b2f1d4c10ef4df" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "projects" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "name" text NOT NULL,
                "reference" text NOT NULL,
                "client" text,
                "approval_numbers" jsonb NOT NULL,
                "ncc_edition" text,
                "archived" boolean NOT NULL,
                "holds_self_checks" boolean NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_cfbdb76de92e8c0d7ffdd9cba71" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b5c037f67d262909f01a112982" ON "projects" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5024c8252cf37e0bade93cefab" ON "projects" ("org_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limits" (
                "key" text NOT NULL,
                "points" integer NOT NULL,
                "expire" bigint,
                CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "token_hash" text NOT NULL,
                "user_id" uuid NOT NULL,
                "push_token" text,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_abaa9e068cdd390bc5210f79884" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "sites" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "project_id" uuid NOT NULL,
                "name" text NOT NULL,
                "address" text NOT NULL,
                "time_zone" text NOT NULL,
                "access_notes" text,
                "lat" double precision,
                "lng" double precision,
                "archived" boolean NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_00a51461aaee7b59622217d9b3a" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b784837112b31628a412ba98e5" ON "sites" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c5568715154733850d81549900" ON "sites" ("org_id", "project_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e457beaad990d0046de77dda65" ON "sites" ("org_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "sync_counters" (
                "org_id" uuid NOT NULL,
                "change_sequence" bigint NOT NULL,
                "epoch" uuid NOT NULL,
                "sequence_numbers" jsonb NOT NULL,
                CONSTRAINT "PK_af059a5f32ec6ff3521a89f1913" PRIMARY KEY ("org_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "templates" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "version" integer NOT NULL,
                "name" text NOT NULL,
                "inspection_type" text NOT NULL,
                "discipline" text NOT NULL,
                "self_check" boolean NOT NULL,
                "has_outcome" boolean NOT NULL,
                "ncc_edition" text,
                "setup_fields" jsonb NOT NULL,
                "sections" jsonb NOT NULL,
                "archived" boolean NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_7a3cf6a3d24647b69a4eff4ff6c" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_04c42cdd7fb3541a38270d338a" ON "templates" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "template_versions" (
                "org_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "template_id" uuid NOT NULL,
                "version" integer NOT NULL,
                "name" text NOT NULL,
                "inspection_type" text NOT NULL,
                "discipline" text NOT NULL,
                "self_check" boolean NOT NULL,
                "has_outcome" boolean NOT NULL,
                "ncc_edition" text,
                "setup_fields" jsonb NOT NULL,
                "sections" jsonb NOT NULL,
                "change_sequence" bigint NOT NULL,
                "deleted" boolean NOT NULL,
                "field_versions" jsonb NOT NULL,
                "created_by_user_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_2dd5df77f198840b7900598a43a" PRIMARY KEY ("org_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4db9ad3e75d480496fc8f2c35b" ON "template_versions" ("org_id", "change_sequence", "id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_354dc369f0c12876ed9c1da679" ON "template_versions" ("org_id", "template_id", "version")
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL,
                "email" text NOT NULL,
                "name" text NOT NULL,
                "password_hash" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "attachments"
            ADD CONSTRAINT "FK_65a6ef3c764b1e40fd61cfd9713" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "conflicts"
            ADD CONSTRAINT "FK_1554c989cde784181d57d61fb8d" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "defects"
            ADD CONSTRAINT "FK_a4e3e21372b8d23adddb0226486" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "defects"
            ADD CONSTRAINT "FK_e60493e2620de5dfcfd307e2368" FOREIGN KEY ("org_id", "project_id") REFERENCES "projects"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "defects"
            ADD CONSTRAINT "FK_b583e4e2d4d246d1bbcbe8eb375" FOREIGN KEY ("org_id", "site_id") REFERENCES "sites"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "defects"
            ADD CONSTRAINT "FK_c45aac75dae0bd2d3b1f7670b9d" FOREIGN KEY ("org_id", "inspection_id") REFERENCES "inspections"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "defects"
            ADD CONSTRAINT "FK_899f77d540944b302a151743b5b" FOREIGN KEY ("org_id", "contractor_membership_id") REFERENCES "memberships"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "inspections"
            ADD CONSTRAINT "FK_8c03682ba0bfa27745010736bc2" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "inspections"
            ADD CONSTRAINT "FK_ae0f7c1c12538e919a330ce2f08" FOREIGN KEY ("org_id", "project_id") REFERENCES "projects"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "inspections"
            ADD CONSTRAINT "FK_f259aa5f35e5f7ae3705f7f92d8" FOREIGN KEY ("org_id", "site_id") REFERENCES "sites"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "inspections"
            ADD CONSTRAINT "FK_21a1c9bb61ec4a9337561d306b8" FOREIGN KEY ("org_id", "parent_inspection_id") REFERENCES "inspections"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "media"
            ADD CONSTRAINT "FK_c65e6552a1691f1b1b7f1928ffa" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_8c6a511c72951c42e008f5537dc" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notifications"
            ADD CONSTRAINT "FK_324de082662023de80fdf068978" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notifications"
            ADD CONSTRAINT "FK_2f1fb0ace1253e095a52b7de45a" FOREIGN KEY ("org_id", "membership_id") REFERENCES "memberships"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "projects"
            ADD CONSTRAINT "FK_9f78c168a06314a987cf3bd401c" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sites"
            ADD CONSTRAINT "FK_911cc568fcc07e82048c321319d" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sites"
            ADD CONSTRAINT "FK_c5568715154733850d81549900a" FOREIGN KEY ("org_id", "project_id") REFERENCES "projects"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "sync_counters"
            ADD CONSTRAINT "FK_af059a5f32ec6ff3521a89f1913" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "templates"
            ADD CONSTRAINT "FK_cdf32981fabd206bed2754ded98" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "template_versions"
            ADD CONSTRAINT "FK_509e40af952a428fa70f7153f3b" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "template_versions"
            ADD CONSTRAINT "FK_0a4e15b5fa1076a457ba27e5bda" FOREIGN KEY ("org_id", "template_id") REFERENCES "templates"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
  }

  /**
   * @param {QueryRunner} queryRunner
   */
  async down(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "template_versions" DROP CONSTRAINT "FK_0a4e15b5fa1076a457ba27e5bda"
        `);
    await queryRunner.query(`
            ALTER TABLE "template_versions" DROP CONSTRAINT "FK_509e40af952a428fa70f7153f3b"
        `);
    await queryRunner.query(`
            ALTER TABLE "templates" DROP CONSTRAINT "FK_cdf32981fabd206bed2754ded98"
        `);
    await queryRunner.query(`
            ALTER TABLE "sync_counters" DROP CONSTRAINT "FK_af059a5f32ec6ff3521a89f1913"
        `);
    await queryRunner.query(`
            ALTER TABLE "sites" DROP CONSTRAINT "FK_c5568715154733850d81549900a"
        `);
    await queryRunner.query(`
            ALTER TABLE "sites" DROP CONSTRAINT "FK_911cc568fcc07e82048c321319d"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        `);
    await queryRunner.query(`
            ALTER TABLE "projects" DROP CONSTRAINT "FK_9f78c168a06314a987cf3bd401c"
        `);
    await queryRunner.query(`
            ALTER TABLE "notifications" DROP CONSTRAINT "FK_2f1fb0ace1253e095a52b7de45a"
        `);
    await queryRunner.query(`
            ALTER TABLE "notifications" DROP CONSTRAINT "FK_324de082662023de80fdf068978"
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships" DROP CONSTRAINT "FK_8c6a511c72951c42e008f5537dc"
        `);
    await queryRunner.query(`
            ALTER TABLE "media" DROP CONSTRAINT "FK_c65e6552a1691f1b1b7f1928ffa"
        `);
    await queryRunner.query(`
            ALTER TABLE "inspections" DROP CONSTRAINT "FK_21a1c9bb61ec4a9337561d306b8"
        `);
    await queryRunner.query(`
            ALTER TABLE "inspections" DROP CONSTRAINT "FK_f259aa5f35e5f7ae3705f7f92d8"
        `);
    await queryRunner.query(`
            ALTER TABLE "inspections" DROP CONSTRAINT "FK_ae0f7c1c12538e919a330ce2f08"
        `);
    await queryRunner.query(`
            ALTER TABLE "inspections" DROP CONSTRAINT "FK_8c03682ba0bfa27745010736bc2"
        `);
    await queryRunner.query(`
            ALTER TABLE "defects" DROP CONSTRAINT "FK_899f77d540944b302a151743b5b"
        `);
    await queryRunner.query(`
            ALTER TABLE "defects" DROP CONSTRAINT "FK_c45aac75dae0bd2d3b1f7670b9d"
        `);
    await queryRunner.query(`
            ALTER TABLE "defects" DROP CONSTRAINT "FK_b583e4e2d4d246d1bbcbe8eb375"
        `);
    await queryRunner.query(`
            ALTER TABLE "defects" DROP CONSTRAINT "FK_e60493e2620de5dfcfd307e2368"
        `);
    await queryRunner.query(`
            ALTER TABLE "defects" DROP CONSTRAINT "FK_a4e3e21372b8d23adddb0226486"
        `);
    await queryRunner.query(`
            ALTER TABLE "conflicts" DROP CONSTRAINT "FK_1554c989cde784181d57d61fb8d"
        `);
    await queryRunner.query(`
            ALTER TABLE "attachments" DROP CONSTRAINT "FK_65a6ef3c764b1e40fd61cfd9713"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_354dc369f0c12876ed9c1da679"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4db9ad3e75d480496fc8f2c35b"
        `);
    await queryRunner.query(`
            DROP TABLE "template_versions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_04c42cdd7fb3541a38270d338a"
        `);
    await queryRunner.query(`
            DROP TABLE "templates"
        `);
    await queryRunner.query(`
            DROP TABLE "sync_counters"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e457beaad990d0046de77dda65"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c5568715154733850d81549900"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b784837112b31628a412ba98e5"
        `);
    await queryRunner.query(`
            DROP TABLE "sites"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5024c8252cf37e0bade93cefab"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b5c037f67d262909f01a112982"
        `);
    await queryRunner.query(`
            DROP TABLE "projects"
        `);
    await queryRunner.query(`
            DROP TABLE "organisations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_93284020865bd1192140f544ba"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_77a5593fa468534dce00fe4a27"
        `);
    await queryRunner.query(`
            DROP TABLE "notifications"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8a43e03ebb7e6f6486a1eab939"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a64f26cd0fc7d1d4e9de401608"
        `);
    await queryRunner.query(`
            DROP TABLE "memberships"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5b2f7b611c4e13a1c9d6643fd0"
        `);
    await queryRunner.query(`
            DROP TABLE "media"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_352d1d0af1b26f7d699581f983"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6b1feea99a54de644b905dfcfe"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f259aa5f35e5f7ae3705f7f92d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_30330d90e2bf3ca7014d4e15e6"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f5a167351e69ca82c0b7cc5fbb"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ff2baa63f2ed8d4771308b4cd3"
        `);
    await queryRunner.query(`
            DROP TABLE "inspections"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_899f77d540944b302a151743b5"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c45aac75dae0bd2d3b1f7670b9"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b583e4e2d4d246d1bbcbe8eb37"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e60493e2620de5dfcfd307e236"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_44e21f27feb1ae2aa25c3aa3ca"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_128842d9b4905c20ccd0302510"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_14e2cf444ebf943ad2558462ea"
        `);
    await queryRunner.query(`
            DROP TABLE "defects"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d87d7f9328366245f1e4794e39"
        `);
    await queryRunner.query(`
            DROP TABLE "conflicts"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7dea0cb4cdbf38360e74b9f41f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3728c84b36bc7cf2e805065921"
        `);
    await queryRunner.query(`
            DROP TABLE "attachments"
        `);
    await queryRunner.query(`
            DROP TABLE "applied_ops"
        `);
  }
}
