/**
 * @typedef {import('typeorm').MigrationInterface} MigrationInterface
 * @typedef {import('typeorm').QueryRunner} QueryRunner
 */

/**
 * @class
 * @implements {MigrationInterface}
 */
export class CreateSchema1799627812988 {
  name = "CreateSchema1799627812988";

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
                "unemailed_assignment_at" TIMESTAMP WITH TIME ZONE,
                "due_date" date,
                "alerted_due_date" date,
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
            CREATE INDEX "IDX_79371cce55d04ce4485b4c4e3e" ON "defects" ("org_id", "created_at", "id")
            WHERE status <> 'closed'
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
            CREATE INDEX "IDX_cf72e80f7f5b0bf48558ca71a3" ON "defects" ("due_date")
            WHERE status IN ('open', 'in_progress')
        `);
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
                "calendar_event_id" text,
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
            CREATE INDEX "IDX_a512b655130373a39923c088f8" ON "media" ("updated_at")
            WHERE kind = 'photo'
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
            CREATE UNIQUE INDEX "IDX_b8ec457419a5c2dd6824ee4843" ON "memberships" ("user_id", "org_id")
            WHERE removed_at IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7c1e2fdfed4f6838e0c05ae505" ON "memberships" ("user_id")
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
            CREATE TABLE "password_resets" (
                "user_id" uuid NOT NULL,
                "token_hash" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_323290a9239ad3d397ad78018ec" UNIQUE ("token_hash"),
                CONSTRAINT "PK_f7a4c3bc48f24df007936d217be" PRIMARY KEY ("user_id")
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
            CREATE TABLE "subscriptions" (
                "org_id" uuid NOT NULL,
                "subscription_id" text NOT NULL,
                "purchase_token" text NOT NULL,
                CONSTRAINT "UQ_33b940ef52faaafc3d05f95719f" UNIQUE ("subscription_id"),
                CONSTRAINT "PK_363623aab86786a0b99e10b03fc" PRIMARY KEY ("org_id")
            )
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
                "save_op_id" uuid,
                "saved_at" TIMESTAMP WITH TIME ZONE,
                "saved_by_user_id" uuid,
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
                "save_op_id" uuid,
                "saved_at" TIMESTAMP WITH TIME ZONE,
                "saved_by_user_id" uuid,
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
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_b41b0d83a220ef17786967f4d61" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_4f0dd017e870a5c122486b993d4" FOREIGN KEY ("org_id", "membership_id") REFERENCES "memberships"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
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
            ALTER TABLE "password_resets"
            ADD CONSTRAINT "FK_f7a4c3bc48f24df007936d217be" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "projects"
            ADD CONSTRAINT "FK_9f78c168a06314a987cf3bd401c" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders"
            ADD CONSTRAINT "FK_3d20bb8b7266af0eb08c2c3b20b" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders"
            ADD CONSTRAINT "FK_deddb0d332244a713816deb0938" FOREIGN KEY ("org_id", "inspection_id") REFERENCES "inspections"("org_id", "id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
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
            ALTER TABLE "subscriptions"
            ADD CONSTRAINT "FK_363623aab86786a0b99e10b03fc" FOREIGN KEY ("org_id") REFERENCES "organisations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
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
            ALTER TABLE "subscriptions" DROP CONSTRAINT "FK_363623aab86786a0b99e10b03fc"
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
            ALTER TABLE "reminders" DROP CONSTRAINT "FK_deddb0d332244a713816deb0938"
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders" DROP CONSTRAINT "FK_3d20bb8b7266af0eb08c2c3b20b"
        `);
    await queryRunner.query(`
            ALTER TABLE "projects" DROP CONSTRAINT "FK_9f78c168a06314a987cf3bd401c"
        `);
    await queryRunner.query(`
            ALTER TABLE "password_resets" DROP CONSTRAINT "FK_f7a4c3bc48f24df007936d217be"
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
            ALTER TABLE "invites" DROP CONSTRAINT "FK_4f0dd017e870a5c122486b993d4"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_b41b0d83a220ef17786967f4d61"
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
            DROP TABLE "subscriptions"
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
            DROP TABLE "password_resets"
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
            DROP INDEX "public"."IDX_7c1e2fdfed4f6838e0c05ae505"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b8ec457419a5c2dd6824ee4843"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a64f26cd0fc7d1d4e9de401608"
        `);
    await queryRunner.query(`
            DROP TABLE "memberships"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a512b655130373a39923c088f8"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5b2f7b611c4e13a1c9d6643fd0"
        `);
    await queryRunner.query(`
            DROP TABLE "media"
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
    await queryRunner.query(`
            DROP INDEX "public"."IDX_cf72e80f7f5b0bf48558ca71a3"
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
            DROP INDEX "public"."IDX_79371cce55d04ce4485b4c4e3e"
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
